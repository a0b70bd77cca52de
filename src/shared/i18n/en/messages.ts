export const messages = {
  field: 'Message',
  placeholder: 'Write a message',
  send: 'Send',
  you: 'You',
  status: { sent: 'Sent', read: 'Read' },
  readBy: 'Read by {{names}}',
  older: 'Show earlier messages',
  olderFailed: 'Earlier messages did not load. Try again',
  latest: 'Go to the latest message',
  noClient: 'Invite your client so that they can read and answer.',
  partial: 'Earlier messages will appear once they load.',
  empty: {
    title: 'No messages yet',
    contractor:
      'Ask about a finish or arrange a visit. What you agree stays here, with the project.',
    client:
      'Ask your contractor anything about the work. Their answers stay here, with the project.',
  },
  discard: {
    action: 'Discard',
    title: 'Discard this message?',
    message: 'It was not sent, and its text will be lost.',
  },
};
