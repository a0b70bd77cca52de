import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { isSameDay } from 'date-fns/isSameDay';
import type { Message, Participant } from '../api';

const MAX_GROUP_GAP_MINUTES = 5;

export type ThreadRow = {
  message: Message;
  isOwn: boolean;
  isFirstOfDay: boolean;
  /** A group is a run of messages that one person sent within minutes. */
  isFirstOfGroup: boolean;
  shouldShowSender: boolean;
  /** Of an own message: whether anyone else has read it. */
  isRead: boolean;
  /** Where several others share the thread: those whose last read own message this is. */
  readerNames: string[];
};

/** Queued messages come first, in the order that they are given. */
function sortNewestFirst(messages: Message[]): Message[] {
  const getRank = ({ sequence }: Message) =>
    sequence ?? Number.MAX_SAFE_INTEGER;
  return [...messages].sort((a, b) => getRank(b) - getRank(a));
}

function hasRead(participant: Participant, { sequence }: Message): boolean {
  return sequence !== null && sequence <= participant.lastReadSequence;
}

function continuesGroup(message: Message, previous: Message): boolean {
  return (
    message.senderId === previous.senderId &&
    differenceInMinutes(message.sentAt, previous.sentAt) < MAX_GROUP_GAP_MINUTES
  );
}

/** Returns the rows of the thread as `userId` sees it, newest first. */
export function buildThreadRows(
  messages: Message[],
  participants: Participant[],
  userId: string,
): ThreadRow[] {
  const sortedMessages = sortNewestFirst(messages);
  const ownMessages = sortedMessages.filter(item => item.senderId === userId);
  const others = participants.filter(item => item.userId !== userId);
  const otherIds = new Set([
    ...others.map(other => other.userId),
    ...messages.map(item => item.senderId).filter(id => id !== userId),
  ]);
  const isShared = otherIds.size > 1;
  const readPositions = (isShared ? others : []).map(other => ({
    name: other.name,
    message: ownMessages.find(message => hasRead(other, message)),
  }));

  return sortedMessages.map((message, index) => {
    const previous = sortedMessages[index + 1];
    const isOwn = message.senderId === userId;
    const isFirstOfDay =
      !previous || !isSameDay(message.sentAt, previous.sentAt);
    const isFirstOfGroup = isFirstOfDay || !continuesGroup(message, previous);
    return {
      message,
      isOwn,
      isFirstOfDay,
      isFirstOfGroup,
      shouldShowSender: isShared && isFirstOfGroup && !isOwn,
      isRead: isOwn && others.some(other => hasRead(other, message)),
      readerNames: readPositions
        .filter(position => position.message === message)
        .map(position => position.name),
    };
  });
}
