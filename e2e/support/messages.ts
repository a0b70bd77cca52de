import { randomUUID } from 'node:crypto';
import { io } from 'socket.io-client';
import type { Account } from './Account';
import { API_URL } from './environment';
import type { Phone } from './Phone';

/** Sends `texts` in order over a new socket, as another phone of `sender` would. */
export async function createMessages(
  sender: Account,
  projectId: string,
  texts: string[],
) {
  const socket = io(API_URL, {
    auth: { token: sender.session.token },
    forceNew: true,
    transports: ['websocket'],
  });
  try {
    for (const text of texts) {
      const body = { id: randomUUID(), projectId, text };
      const { status } = await socket.emitWithAck('message:send', body);
      if (status !== 200) {
        throw new Error(`message:send answered ${status}`);
      }
    }
  } finally {
    socket.disconnect();
  }
}

export async function sendMessage(phone: Phone, text: string) {
  await phone.fillField(phone.t('messages.field'), text);
  await phone.tapButton(phone.t('messages.send'));
}

/** Newest first, since the list is inverted. */
export function getMessageTexts(phone: Phone) {
  return phone.page.getByTestId('message-text').filter({ visible: true });
}
