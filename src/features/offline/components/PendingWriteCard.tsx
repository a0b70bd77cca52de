import { CommonActions } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatRelativeDay, formatTime } from '@/shared/i18n/format';
import {
  needsUser,
  type QueuedWrite,
  useWriteQueue,
} from '@/shared/infrastructure/queue';
import { useStackNavigation } from '@/shared/navigation';
import { Button, Card, Notice, Row, WriteStatePill } from '@/shared/ui';
import { useDiscardWrite } from '../useDiscardWrite';
import { WRITE_SUBJECTS } from '../writeSubjects';

export function PendingWriteCard({ write }: { write: QueuedWrite }) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const queue = useWriteQueue();
  const discardWrite = useDiscardWrite();
  const retry = useMutation({ mutationFn: () => queue.retry(write) });

  const { icon, getRoute } = WRITE_SUBJECTS[write.topic];
  const editRoute =
    write.operation === 'delete'
      ? undefined
      : getRoute?.(write.record.id, write.projectId ?? '', write);
  const time = `${formatRelativeDay(write.createdAt)}, ${formatTime(write.createdAt)}`;

  return (
    <Card isFlush>
      <Row
        icon={icon}
        tone={needsUser(write) ? 'destructive' : 'neutral'}
        title={write.label || t(`offline.topics.${write.topic}`)}
        caption={`${t(`offline.operations.${write.operation}`, { subject: t(`offline.topics.${write.topic}`) })} · ${time}`}
        trailing={<WriteStatePill state={write.state} />}
      />
      {needsUser(write) && (
        <View className="gap-2 px-4 pb-2">
          <Notice
            tone="destructive"
            message={write.refusal?.message ?? t('offline.uploadFailed')}
          />
        </View>
      )}
      <View className="flex-row flex-wrap justify-end gap-x-6 border-t border-border px-4">
        <Button
          variant="link"
          label={t('offline.discard.label')}
          onPress={() => discardWrite(write)}
        />
        {editRoute && (
          <Button
            variant="link"
            label={t('common.edit')}
            onPress={() =>
              navigation.dispatch(
                CommonActions.navigate(editRoute.name, editRoute.params),
              )
            }
          />
        )}
        {needsUser(write) && (
          <Button
            variant="link"
            label={t('common.retry')}
            onPress={retry.mutate}
          />
        )}
      </View>
    </Card>
  );
}
