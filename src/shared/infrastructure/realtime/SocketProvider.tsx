import {
  onlineManager,
  type QueryClient,
  useQueryClient,
} from '@tanstack/react-query';
import { type PropsWithChildren, useEffect, useState } from 'react';
import { io, type Socket } from 'socket.io-client';
import { createRequiredContext } from '@/shared/createRequiredContext';
import { getToken } from '../api/http';

const RECONNECT_DELAY_MS = 1000;
const MAX_RECONNECT_DELAY_MS = 15_000;

const [SocketContextProvider, useSocket] =
  createRequiredContext<Socket>('Socket');

export { useSocket };

/** Returns the function that disconnects for good. */
function keepConnected(socket: Socket, queryClient: QueryClient) {
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;

  function refetchAllQueries() {
    void queryClient.invalidateQueries(undefined, { cancelRefetch: false });
  }

  // Socket.IO reconnects by itself, except after the server ends or refuses the connection.
  // The refetch then gets a 401 if the session was revoked.
  function reconnectIfStopped(delayMs: number) {
    if (!socket.active) {
      refetchAllQueries();
      reconnectTimer = setTimeout(() => socket.connect(), delayMs);
    }
  }

  // Events that were emitted while the socket was down are lost.
  socket.on('connect', refetchAllQueries);
  socket.on('disconnect', () => reconnectIfStopped(RECONNECT_DELAY_MS));
  socket.on('connect_error', () => reconnectIfStopped(MAX_RECONNECT_DELAY_MS));
  const unsubscribe = onlineManager.subscribe(isOnline => {
    if (isOnline && !socket.connected) {
      // Skips the rest of the backoff.
      socket.disconnect().connect();
    }
  });
  socket.connect();

  return () => {
    unsubscribe();
    socket.off();
    socket.disconnect();
    clearTimeout(reconnectTimer);
  };
}

export function SocketProvider({
  apiUrl,
  children,
}: PropsWithChildren<{ apiUrl: string }>) {
  const queryClient = useQueryClient();
  const [socket] = useState(() =>
    io(apiUrl, {
      auth: sendAuth => sendAuth({ token: getToken() }),
      autoConnect: false,
      forceNew: true,
      reconnectionDelay: RECONNECT_DELAY_MS,
      reconnectionDelayMax: MAX_RECONNECT_DELAY_MS,
      transports: ['websocket'],
    }),
  );

  useEffect(() => keepConnected(socket, queryClient), [socket, queryClient]);

  return (
    <SocketContextProvider value={socket}>{children}</SocketContextProvider>
  );
}
