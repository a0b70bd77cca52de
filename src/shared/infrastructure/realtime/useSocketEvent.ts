import { useEffect, useEffectEvent } from 'react';
import { useSocket } from './SocketProvider';

/** For an event whose payload matters. One that only invalidates belongs in `socketEventTopics`. */
export function useSocketEvent<Payload>(
  event: string,
  listener: (payload: Payload) => void,
) {
  const socket = useSocket();
  const onEvent = useEffectEvent(listener);

  useEffect(() => {
    const handleEvent = (payload: Payload) => onEvent(payload);
    socket.on(event, handleEvent);
    return () => void socket.off(event, handleEvent);
  }, [socket, event]);
}
