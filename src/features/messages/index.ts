export const MessagesTab = (_props: { projectId: string }) => null;
export const MessageEffects = () => null;
export const useUnreadMessageCounts = (): Record<string, number> => ({});
