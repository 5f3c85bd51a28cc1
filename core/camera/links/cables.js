// Keeps track of which camera is on each USB port.
import { createLock } from '../../lock.js';

/**
 * `createLink(port)` makes a port's link. `onChange()` follows each change, and `onPlugged(camera, port)` is awaited when a
 * camera appears. A cable is `{ link, camera, isConnecting, error }`, whose `camera` stays for as long as it is plugged in.
 */
export function createCables({ createLink, onChange, onPlugged }) {
  const cables = new Map();
  const withLock = createLock();

  function update(port, changes) {
    if (!cables.has(port)) return;
    cables.set(port, { ...cables.get(port), isConnecting: false, error: null, ...changes });
    onChange();
  }

  async function identify(port) {
    const { link, camera: before } = cables.get(port);
    if (!(await port.isAttached())) return update(port, { camera: null });
    if (!link.camera) update(port, { camera: null, isConnecting: true });
    const camera = link.camera ?? (await link.connect());
    if (camera.serial !== before?.serial) await onPlugged(camera, port);
    update(port, { camera });
  }

  const look = (port) =>
    withLock(
      () => cables.has(port) && identify(port).catch((error) => update(port, { camera: null, error: error.message })),
    );

  return {
    get: (port) => cables.get(port),
    look,
    watch(port) {
      if (!port || cables.has(port)) return;
      cables.set(port, { link: createLink(port), camera: null, isConnecting: false, error: null });
      port.watch(() => look(port));
      look(port);
    },
    async close() {
      const links = [...cables.values()].map(({ link }) => link);
      cables.clear();
      await Promise.all(links.map((link) => link.close()));
    },
  };
}
