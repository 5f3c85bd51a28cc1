// Under the link's own limit, so that the library always ends a try itself: on Android, destroying a socket that it has not
// yet registered crashes the app.
const CONNECT_MS = 5000;

function wrap(socket) {
  const waiting = [];
  const closeListeners = [];
  const unwritten = new Set();
  let takeData = (bytes) => waiting.push(bytes);
  let isOpen = true;

  // Each platform sends some of these three, in an order of its own.
  function end() {
    if (!isOpen) return;
    isOpen = false;
    for (const reject of unwritten) reject(new Error('The socket closed.'));
    for (const listener of closeListeners) listener();
  }
  for (const event of ['end', 'error', 'close']) socket.on(event, end);
  socket.on('data', (bytes) => takeData(bytes));

  return {
    // Resolves once the bytes have left, since closing drops whatever has not.
    write: (bytes) =>
      new Promise((resolve, reject) => {
        if (!isOpen) throw new Error('The socket is closed.');
        unwritten.add(reject);
        socket.write(bytes, undefined, (error) => {
          unwritten.delete(reject);
          return error ? reject(error) : resolve();
        });
      }),
    onData(listener) {
      takeData = listener;
      for (const bytes of waiting.splice(0)) listener(bytes);
    },
    onClose: (listener) => (isOpen ? closeListeners.push(listener) : listener()),
    close() {
      if (isOpen) socket.destroy();
      end();
    },
  };
}

/** Resolves to a `Socket` of core/camera/links/wifi/stream.js. */
export function openTcpSocket(host, port) {
  // Loaded only now: on iOS the library throws as it loads if its native half is absent.
  const { createConnection } = require('react-native-tcp-socket');
  return new Promise((resolve, reject) => {
    // No `interface` option. On Android it binds the whole app to some Wi-Fi for good, and crashes it when there is none.
    const socket = createConnection({ host, port, connectTimeout: CONNECT_MS });
    socket.on('error', (reason) => reject(new Error(`The socket did not open: ${reason}`)));
    socket.on('close', () => reject(new Error('The socket closed before it opened.')));
    socket.on('connect', () => resolve(wrap(socket.setNoDelay(true))));
  });
}
