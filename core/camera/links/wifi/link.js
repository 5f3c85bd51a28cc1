import { realClock } from '../../clock.js';
import { CameraError } from '../../errors.js';
import { createTransferLog } from '../../log.js';
import { CLIENT_NAME } from '../bluetooth/handshake.js';
import { createLinkShell, unsupported } from '../shell.js';
import { readControls, setControl, stepControl, takePicture } from './controls.js';
import { createRemote } from './remote.js';

// A network that has just been joined refuses the first tries.
const REACH_MS = 2000;

/**
 * A CameraLink to a camera whose network the phone has joined; see docs/wifi.md. `openSocket(tcpPort)` resolves to a
 * `Socket` (stream.js). Only `connect` connects: a camera that has dropped the link has also closed its network.
 */
export function createWifiLink({
  openSocket,
  clientName = CLIENT_NAME,
  reachMs = REACH_MS,
  clock = realClock,
  log = createTransferLog(clock),
}) {
  const shell = createLinkShell();
  let remote = null;
  let camera = null;

  async function connect(options) {
    if (remote?.isOpen()) return camera;
    remote = createRemote({ openSocket, clientName, reachMs, clock, log }, shell.notifyDisconnect);
    const model = await remote.open(options);
    camera = { id: model, model, firmware: null, serial: null };
    return camera;
  }

  const inRemote = (work, options) =>
    shell.run(options, ({ signal }) => {
      if (!remote?.isOpen()) throw new CameraError('wifiLost');
      return work({ remote, clock, signal });
    });

  return shell.createLink({
    transport: 'wifi',
    capabilities: { shutter: true, controls: true, raw: false },
    session: { camera: () => camera, isConnected: () => Boolean(remote?.isOpen()), close: () => remote?.close() },
    methods: {
      connect: (options) => shell.run(options, connect),
      readControls: () => inRemote((turn) => readControls(turn.remote)),
      setControl: (name, value) => inRemote((turn) => setControl(turn, name, value)),
      stepControl: (name, sign) => inRemote((turn) => stepControl(turn, name, sign)),
      // One whole exposure: nothing stays pressed.
      pressShutter: (options) => inRemote(takePicture, options),
      releaseShutter: async () => {},
      renderRaw: unsupported('RAW files are developed over the cable. Connect USB-C.'),
    },
  });
}
