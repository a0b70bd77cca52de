import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useWriteQueue } from '@/shared/infrastructure/queue';
import { useSession } from '@/shared/infrastructure/session';
import { useConfirm } from '@/shared/ui';

/** Asks first, and says how many queued writes signing out would discard. */
export function useSignOut() {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const queue = useWriteQueue();
  const session = useSession();
  const signOut = useMutation({
    mutationFn: () => queue.clear().then(session.signOut),
  });

  function confirmSignOut(count: number) {
    return confirm(
      count > 0
        ? {
            title: t('account.signOut.unsentTitle', { count }),
            message: t('account.signOut.unsentMessage', { count }),
            confirmLabel: t('account.signOut.discard'),
            cancelLabel: t('account.signOut.stay'),
            isDestructive: true,
          }
        : {
            title: t('account.signOut.title'),
            message: t('account.signOut.message'),
            confirmLabel: t('account.signOut.action'),
          },
    );
  }

  return async () => {
    if (await confirmSignOut(queue.getWrites().length)) {
      signOut.mutate();
    }
  };
}
