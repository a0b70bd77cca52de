import { useIsFocused } from '@react-navigation/native';
import { focusManager, useMutation } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import { useIsOnline } from '@/shared/infrastructure/query';
import { useCurrentUser } from '@/shared/infrastructure/session';
import { type Message, saveReadMark } from '../api';

const MAX_READ_MARK_RETRY_COUNT = 5;

let openProjectId: string | null = null;

/** Whether the user is looking at this project's thread. */
export function isThreadOpen(projectId: string): boolean {
  return openProjectId === projectId;
}

const getIsAppActive = () => focusManager.isFocused();

/** While the thread is on screen, registers it as open and marks `messages` as read. */
export function useOpenThread(projectId: string, messages: Message[]) {
  const user = useCurrentUser();
  const isOnline = useIsOnline();
  const isAppActive = useSyncExternalStore(
    focusManager.subscribe,
    getIsAppActive,
  );
  const isVisible = useIsFocused() && isAppActive;
  const lastReceivedSequence = messages
    .filter(message => message.senderId !== user.id)
    .reduce((last, message) => Math.max(last, message.sequence ?? 0), 0);
  const { mutate: markRead } = useMutation({
    mutationFn: (sequence: number) => saveReadMark(projectId, sequence),
    meta: { changes: 'unreadMessages' },
    retry: MAX_READ_MARK_RETRY_COUNT,
    // The messages stay unread until the next visit.
    onError: () => {},
  });

  useEffect(() => {
    if (isVisible) {
      openProjectId = projectId;
      return () => {
        openProjectId = null;
      };
    }
  }, [isVisible, projectId]);

  useEffect(() => {
    if (isVisible && isOnline && lastReceivedSequence > 0) {
      markRead(lastReceivedSequence);
    }
  }, [isVisible, isOnline, lastReceivedSequence, markRead]);
}
