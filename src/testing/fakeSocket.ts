type Listener = (payload?: unknown) => void;

function createFakeSocket() {
  let listeners: { event: string; listener: Listener }[] = [];
  const socket = {
    connected: true,
    active: true,
    connect: () => socket,
    disconnect: () => socket,
    timeout: () => socket,
    /** Give it a result to answer `message:send`. */
    emitWithAck: jest.fn(),
    on(event: string, listener: Listener) {
      listeners.push({ event, listener });
    },
    off(event?: string, listener?: Listener) {
      listeners = event
        ? listeners.filter(entry => entry.listener !== listener)
        : [];
    },
    /** Delivers an event as the server would. */
    receiveEvent(event: string, payload?: unknown) {
      listeners
        .filter(entry => entry.event === event)
        .forEach(entry => entry.listener(payload));
    },
  };
  return socket;
}

/** What `io()` returns under Jest. */
export const fakeSocket = createFakeSocket();
