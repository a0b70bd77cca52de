import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { type QueuedWrite, useWriteQueue } from '@/shared/infrastructure/queue';
import { Button, Text, useConfirm } from '@/shared/ui';

/** Why the server refused a message, and what the user can do with it. */
export function RefusalActions({ write }: { write: QueuedWrite }) {
  const { t } = useTranslation();
  const queue = useWriteQueue();
  const confirm = useConfirm();
  const { mutate: changeWrite } = useMutation({
    mutationFn: (action: 'retry' | 'discard') => queue[action](write),
  });

  async function confirmDiscard() {
    const isConfirmed = await confirm({
      title: t('messages.discard.title'),
      message: t('messages.discard.message'),
      confirmLabel: t('messages.discard.action'),
      isDestructive: true,
    });
    if (isConfirmed) {
      changeWrite('discard');
    }
  }

  return (
    <View className="items-end pt-1">
      <Text
        variant="caption"
        color="destructive"
        role="alert"
        className="text-right"
      >
        {write.refusal?.message}
      </Text>
      <View className="flex-row gap-5">
        <Button
          variant="link"
          label={t('messages.discard.action')}
          onPress={confirmDiscard}
        />
        <Button
          variant="link"
          label={t('common.retry')}
          onPress={() => changeWrite('retry')}
        />
      </View>
    </View>
  );
}
