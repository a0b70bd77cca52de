import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { passwordSchema, useZodForm } from '@/shared/forms';
import { api } from '@/shared/infrastructure/api';
import { useWriteQueue } from '@/shared/infrastructure/queue';
import { useCurrentUser, useSession } from '@/shared/infrastructure/session';
import { useConfirm } from '@/shared/ui';

const deletionSchema = z.object({ password: passwordSchema });

/** Asks, requests the deletion, clears the phone and opens the receipt. */
export function useDeletionForm() {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const queue = useWriteQueue();
  const session = useSession();
  const { email } = useCurrentUser();

  return useZodForm(deletionSchema, { password: '' }, async body => {
    const isConfirmed = await confirm({
      title: t('account.deletion.confirmTitle'),
      message: t('account.deletion.confirmMessage', { email }),
      confirmLabel: t('account.deletion.confirm'),
      cancelLabel: t('account.deletion.keep'),
      isDestructive: true,
    });
    if (isConfirmed) {
      const terms = await api.post('/account/deletion', { body });
      await Promise.all([
        queue.clear(),
        session.endSession({
          initialRoute: { name: 'DeletionReceipt', params: { email, terms } },
        }),
      ]);
    }
  });
}
