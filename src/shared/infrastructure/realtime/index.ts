export { SocketProvider, useSocket } from './SocketProvider';
export { useSocketEvent } from './useSocketEvent';
