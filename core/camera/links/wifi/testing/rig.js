import { createSimulatedClock } from '../../../testing/simulated-clock.js';
import { createVirtualBody } from '../../../virtual/body.js';
import { createVirtualWifi } from '../../../virtual/wifi/port.js';
import { createWifiLink } from '../link.js';

/** A Wi-Fi link to a virtual camera whose network is up. `intercept(request, answer, rig)` may answer in its place. */
export function createWifiRig({ model = 'X-T50', intercept } = {}) {
  const clock = createSimulatedClock();
  const body = createVirtualBody({ model });
  const requests = [];
  const written = [];

  function onRequest(request, answer) {
    requests.push({ ...request, at: clock.now() });
    return intercept ? intercept(request, answer, rig) : answer(request);
  }
  const port = createVirtualWifi(body, { clock, intercept: onRequest });

  async function openSocket(tcpPort) {
    const socket = await port.openSocket(tcpPort);
    function write(bytes) {
      written.push(bytes);
      return socket.write(bytes);
    }
    return { ...socket, write };
  }

  body.accessPoint.start();
  const rig = { body, clock, port, requests, written, link: createWifiLink({ openSocket, clock }) };
  return rig;
}

/** Runs `work(rig)` on a connected rig, and closes it. */
export async function withWifi(options, work) {
  const rig = createWifiRig(options);
  await rig.link.connect();
  try {
    await work(rig);
  } finally {
    await rig.link.close();
  }
}

const hex = (number) => number.toString(16).toUpperCase();

/** Requests as text, such as "1016 DF01=1600". */
export const transcriptOf = (requests) =>
  requests.map(({ code, params, data }) => {
    const line = [code, ...params].map(hex).join(' ');
    return data ? `${line}=${Buffer.from(data).toString('hex')}` : line;
  });
