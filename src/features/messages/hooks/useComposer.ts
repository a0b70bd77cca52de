import { useEffect, useState } from 'react';
import { v4 as createUuid } from 'uuid';
import { useRecordWriter } from '@/shared/infrastructure/queue';
import { useCurrentUser } from '@/shared/infrastructure/session';
import { showErrorToast } from '@/shared/ui/showErrorToast';
import { messageResource } from '../api';

export const MAX_MESSAGE_LENGTH = 4000;

/** Unsent text by user and project, so that it survives a visit to another screen. */
const drafts = new Map<string, string>();

export function useComposer(projectId: string) {
  const user = useCurrentUser();
  const { createRecord } = useRecordWriter(messageResource);
  const draftKey = `${user.id}/${projectId}`;
  const [text, setText] = useState(drafts.get(draftKey) ?? '');
  const trimmedText = text.trim();
  const isTooLong = trimmedText.length > MAX_MESSAGE_LENGTH;

  useEffect(() => void drafts.set(draftKey, text), [draftKey, text]);

  async function sendMessage() {
    setText('');
    try {
      await createRecord({
        id: createUuid(),
        projectId,
        sequence: null,
        senderId: user.id,
        senderName: user.name,
        text: trimmedText,
        sentAt: new Date().toISOString(),
      });
    } catch (error) {
      setText(laterText => text + laterText);
      showErrorToast(error);
    }
  }

  const canSend = trimmedText !== '' && !isTooLong;
  return { text, setText, isTooLong, canSend, sendMessage };
}
