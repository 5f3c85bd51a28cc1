// A camera manager with several virtual cameras on one radio and one USB socket, and a simulated clock.
import {
  createCameraManager,
  createVirtualBluetooth,
  createVirtualBody,
  planRestore,
  sendContents,
  undoRequest,
} from '../index.js';
import { createVirtualUsb } from '../virtual/usb/index.js';
import { createSimulatedClock } from './simulated-clock.js';
import { createMemoryStorage } from './storage.js';

const SETTLE_MS = 1500;

function sharedRadio(bodies, clock) {
  const ports = bodies.map((body) => createVirtualBluetooth(body, { clock }));
  const portOf = (id) => ports[bodies.findIndex(({ model }) => id.endsWith(model))];
  return {
    demo: true,
    scanMs: ports[0].scanMs,
    scan: (options) => Promise.all(ports.map((port) => port.scan(options))),
    connect: (id, options) => portOf(id).connect(id, options),
  };
}

function sharedSocket(bodies, clock) {
  const ports = bodies.map((body) => createVirtualUsb(body, { clock }));
  const plugged = () => ports[bodies.findIndex(({ switches }) => switches.cable)];
  return {
    demo: true,
    requestAccess: async () => {},
    isAttached: async () => Boolean(await plugged()?.isAttached()),
    watch: (listener) => ports.forEach((port) => port.watch(listener)),
    open: () => plugged().open(),
  };
}

/** Everything that an app reaches through `target`, until `life.isOver`: then no call of a dead app is answered. */
function mortal(target, life) {
  const wrap = (value) => (typeof value === 'object' && value !== null ? mortal(value, life) : value);
  return new Proxy(target, {
    get(object, key) {
      if (typeof object[key] !== 'function') return key === 'contents' ? object[key] : wrap(object[key]);
      const isRead = ['get', 'all', 'subscribe', 'now'].includes(key);
      return (...args) => (life.isOver && !isRead ? new Promise(() => {}) : object[key](...args));
    },
  });
}

export async function createStudio(models) {
  const clock = createSimulatedClock();
  const storage = createMemoryStorage();
  const bodies = models.map((model) => createVirtualBody({ model }));
  const radio = sharedRadio(bodies, clock);
  const socket = sharedSocket(bodies, clock);
  let lastId = 0;
  let kill;

  function launch() {
    const life = { isOver: false };
    const connections = [];
    const opening =
      (open) =>
      async (...args) => {
        if (life.isOver) return new Promise(() => {});
        const connection = await open(...args);
        connections.push(connection);
        return life.isOver ? connection.close().then(() => new Promise(() => {})) : connection;
      };
    const ports = {
      bluetooth: { ...radio, connect: opening(radio.connect) },
      usb: { ...socket, open: opening(socket.open) },
    };
    const manager = createCameraManager({
      storage: mortal(storage, life),
      ports,
      demoPorts: () => ports,
      clock,
      newId: () => `id${(lastId += 1)}`,
    });
    kill = async () => {
      life.isOver = true;
      await Promise.all(connections.map((connection) => connection.close()));
      manager.close();
    };
    manager.open();
    return manager;
  }

  const studio = {
    clock,
    storage,
    bodies,
    manager: launch(),
    cameraOf: ({ model }) => storage.cameras.all().find((camera) => camera.model === model),
    jobs: () => Object.values(studio.manager.getState().jobs),
    run: (body, request) => studio.manager.startJob(request, { cameraId: studio.cameraOf(body).id }).finished,
    send: (body, recipes, rest) =>
      studio.run(body, { kind: 'loadPalette', title: 'Set', ...sendContents(recipes), ...rest }),

    /** The plan that the Undo button would follow, or null when there is no button. */
    planUndo(body) {
      const camera = studio.cameraOf(body);
      const backup = storage.backups.get(undoRequest(storage.backups.all(), camera.id)?.backupId);
      return backup ? planRestore(backup, camera, { isUndo: true }) : null;
    },

    /** Puts the one cable in this body, or with null in none. */
    async plug(body, usbMode = 'conversion') {
      for (const other of bodies.filter(({ switches }) => switches.cable)) other.setSwitches({ cable: false });
      await clock.sleep(SETTLE_MS);
      body?.setSwitches({ cable: true, usbMode });
      await clock.sleep(SETTLE_MS);
    },

    async idle() {
      do await clock.sleep(SETTLE_MS);
      while (studio.jobs().some(({ state }) => ['queued', 'connecting', 'running'].includes(state)));
    },

    /** The app is killed, with no chance to store or send anything more, and started again. */
    async restart() {
      await kill();
      studio.manager = launch();
      await studio.idle();
    },
  };

  for (const { model } of bodies) {
    const found = await studio.manager.search();
    await studio.manager.pair(found.find((camera) => camera.model === model).id);
    await studio.idle();
  }
  return studio;
}
