// Each paired camera's Bluetooth link, made when it is first needed.
import { create } from 'zustand';
import { createBluetoothLink, createVirtualBluetooth } from '../../core/camera';
import { bluetoothPort } from '../device/bluetooth';
import { adoptCamera, noteCamera } from './cameras';
import { demoBody } from './demo';
import { transferLog } from './transferLog';

const links = new Map();
const useConnected = create(() => ({}));

export const useIsConnected = (camera) => useConnected((state) => Boolean(state[camera?.id]));

/** A browser shows its chooser to connect, so there only a tap may reach for a real camera. */
export const connectsUnasked = (camera) => Boolean(camera.pairing) && (camera.demo || !bluetoothPort.chooser);

/** A link to real cameras, or with `demoModel` to the demo camera alone. */
export const createLink = ({ demoModel, pairing } = {}) =>
  createBluetoothLink({
    port: demoModel ? createVirtualBluetooth(demoBody(demoModel)) : bluetoothPort,
    pairing,
    log: transferLog,
  });

function keep(id, link) {
  const showState = () => links.get(id) === kept && useConnected.setState({ [id]: Boolean(link.camera) });
  async function connect(options) {
    const seen = await link.connect(options);
    showState();
    // The stored copy only saves a wait, and failing to update it must not stop a transfer.
    await noteCamera(id, seen).catch((error) => transferLog.note('camera not stored', error));
    return seen;
  }
  const kept = Object.create(link, { connect: { value: connect } });
  links.set(id, kept);
  link.onDisconnect(showState);
  showState();
  return kept;
}

export const bluetoothLinkOf = ({ id, demo, model, pairing }) =>
  links.get(id) ?? keep(id, createLink({ demoModel: demo && model, pairing }));

export const connectCamera = (camera, options) => bluetoothLinkOf(camera).connect(options);

export async function closeLink(id) {
  const link = links.get(id);
  links.delete(id);
  useConnected.setState({ [id]: false });
  await link?.close();
}

/** Pairs through a link from `createLink`, which then stays connected as that camera's. Resolves to the stored camera. */
export async function pairCamera(link, foundId, options) {
  const camera = await adoptCamera(await link.pair(foundId, options));
  await closeLink(camera.id);
  keep(camera.id, link);
  return camera;
}

/** `name` is connectWhileOff or locationSync. */
export async function setCameraOption(camera, name, on) {
  const link = bluetoothLinkOf(camera);
  await link.connect();
  await noteCamera(camera.id, await link.setOption(name, on));
}
