// The link over real TCP, on loopback and free ports, with both directions cut at random places.
import assert from 'node:assert/strict';
import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { test } from 'node:test';
import { setImmediate as nextTurn } from 'node:timers/promises';
import fc from 'fast-check';
import { createLock } from '../../../lock.js';
import { createClock, realClock } from '../../clock.js';
import { createVirtualBody } from '../../virtual/body.js';
import { createVirtualWifi } from '../../virtual/wifi/port.js';
import { createWifiLink } from './link.js';

const LOOPBACK = '127.0.0.1';
const REST_AFTER_SHOT_MS = { min: 5000, max: 6000 };

// Real time, less the rest after a shot.
const clock = createClock({
  now: realClock.now,
  after: (ms, callback) =>
    realClock.after(ms > REST_AFTER_SHOT_MS.min && ms <= REST_AFTER_SHOT_MS.max ? 0 : ms, callback),
});

/** A Node socket as the link's, writing in pieces of the given sizes, each in a segment of its own. */
function inPieces(socket, sizes) {
  const withLock = createLock();
  let cuts = 0;
  socket.setNoDelay(true).on('error', () => {});
  async function write(bytes) {
    for (let at = 0; at < bytes.length;) {
      const size = sizes[cuts++ % sizes.length];
      socket.write(bytes.subarray(at, (at += size)));
      await nextTurn();
    }
  }
  return {
    write: (bytes) => withLock(() => write(bytes)),
    onData: (listener) => socket.on('data', listener),
    onClose: (listener) => socket.on('close', listener),
    close: () => withLock(() => socket.end()),
  };
}

async function serve(camera, tcpPort, sizes) {
  const server = createServer(async (accepted) => {
    const inner = await camera.openSocket(tcpPort);
    const outer = inPieces(accepted, sizes);
    outer.onData((bytes) => inner.write(bytes).catch(() => {}));
    inner.onData(outer.write);
    outer.onClose(inner.close);
    inner.onClose(outer.close);
  });
  await once(server.listen(0, LOOPBACK), 'listening');
  return server;
}

async function runSession(model, sizes) {
  const body = createVirtualBody({ model });
  const operations = [];
  const intercept = (request, answer) => (operations.push(request.code), answer(request));
  const camera = createVirtualWifi(body, { timing: { shotMs: 0 }, intercept });
  body.accessPoint.start();
  const servers = {};
  for (const tcpPort of [55740, 55741, 55742]) servers[tcpPort] = await serve(camera, tcpPort, sizes);

  async function openSocket(tcpPort) {
    const socket = connect(servers[tcpPort].address().port, LOOPBACK);
    await once(socket, 'connect');
    return inPieces(socket, sizes);
  }
  const link = createWifiLink({ openSocket, clock });
  try {
    await link.connect();
    await link.setControl('iso', 1600);
    await link.setControl('aperture', 400);
    await link.setControl('compensation', -1333);
    await link.pressShutter();
  } finally {
    await link.close();
    await Promise.all(Object.values(servers).map((server) => once(server.close(), 'close')));
  }
  assert.deepEqual(camera.exposure, { 0xd02a: 1600, 0x5007: 400, 0x5010: -1333 });
  assert.deepEqual([body.shotCount, ...operations.slice(-2)], [1, 0x1018, 0x1003]);
}

test('a whole session works wherever its data is cut', () =>
  fc.assert(
    fc.asyncProperty(
      fc.constantFrom('X-T50', 'X-T3'),
      fc.array(fc.integer({ min: 1, max: 40 }), { minLength: 1, maxLength: 9 }),
      runSession,
    ),
    { seed: 55740, numRuns: 6, examples: [['X-T50', [1]]], endOnFailure: true },
  ));
