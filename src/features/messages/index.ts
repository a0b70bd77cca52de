export { MessageEffects } from './components/MessageEffects';
export { MessagesTab } from './components/MessagesTab';
export { prefetchMessages } from './hooks/useMessages';
export { isThreadOpen } from './hooks/useOpenThread';
export { useUnreadMessageCounts } from './hooks/useUnreadMessageCounts';
