// The two sockets on which only the camera speaks. It expects both to be read, although the app shows no live view.
import { decodeHeader } from '../../ptp/containers.js';
import { TCP_PORT } from './codes.js';
import { reachPort } from './connection.js';
import { closeSocket, createPacketStream } from './stream.js';

// They start to listen a moment after remote mode does.
const PATIENCE_MS = 1000;

/** Exposure can be set without either, so one that will not open is left out. `onEvent` gets each event's code. */
export function createFeeds(context, onEvent) {
  const closers = [];
  let hasEvents = false;
  let isClosed = false;

  async function reach(tcpPort, signal) {
    try {
      const socket = await reachPort(context, tcpPort, { patienceMs: PATIENCE_MS, signal });
      if (!isClosed) return socket;
      await closeSocket(socket);
    } catch (error) {
      if (error.kind === 'cancelled') throw error;
    }
    return null;
  }

  async function readEvents(stream) {
    hasEvents = true;
    try {
      for (;;) onEvent(decodeHeader(await stream.readPacket()).code);
    } catch (error) {
      hasEvents = false;
      if (!isClosed) context.log.note('wifi events ended', error);
      await stream.close();
    }
  }

  return {
    hasEvents: () => hasEvents,
    async open(signal) {
      const events = await reach(TCP_PORT.events, signal);
      if (events) {
        const stream = createPacketStream(events);
        closers.push(stream.close);
        readEvents(stream);
      }
      const liveView = await reach(TCP_PORT.liveView, signal);
      if (liveView) {
        liveView.onData(() => {});
        closers.push(() => closeSocket(liveView));
      }
    },
    async close() {
      isClosed = true;
      await Promise.all(closers.splice(0).map((close) => close()));
    },
  };
}
