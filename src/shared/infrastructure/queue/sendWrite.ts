import type { Socket } from 'socket.io-client';
import { ApiError, type Schemas } from '../api';
import { http, REQUEST_TIMEOUT_MS } from '../api/http';
import type { ConfirmedRecord } from './QueueRunner';
import type { QueuedWrite } from './types';

const HTTP_METHODS = { create: 'post', update: 'put', delete: 'delete' };

/** The server acknowledges an event with what the same call would answer over HTTP. */
type Acknowledgement = { status: number; body: unknown };

async function sendEvent(socket: Socket, event: string, body: unknown) {
  const acknowledgement = (await socket
    .timeout(REQUEST_TIMEOUT_MS)
    .emitWithAck(event, body)) as Acknowledgement;
  if (acknowledgement.status >= 400) {
    const errorBody = acknowledgement.body as Schemas['ErrorResponse'];
    throw new ApiError(acknowledgement.status, errorBody);
  }
  return acknowledgement.body as ConfirmedRecord;
}

export async function sendWrite(
  socket: Socket,
  { target, operation, body }: QueuedWrite,
): Promise<ConfirmedRecord | undefined> {
  if ('event' in target) {
    return sendEvent(socket, target.event, body);
  }
  const response = await http.request<ConfirmedRecord>({
    method: HTTP_METHODS[operation],
    url: target.path,
    data: operation === 'delete' ? undefined : body,
    // A repeated delete finds its record gone.
    validateStatus: status =>
      status < 300 || (status === 404 && operation === 'delete'),
  });
  return operation === 'delete' || response.status === 204
    ? undefined
    : response.data;
}
