import CloudCheck from 'lucide-react-native/icons/cloud-check';
import { useTranslation } from 'react-i18next';
import { needsUser, useQueuedWrites } from '@/shared/infrastructure/queue';
import { EmptyState, Header, List, Screen, Text } from '@/shared/ui';
import { PendingWriteCard } from '../components/PendingWriteCard';

export function PendingWritesScreen() {
  const { t } = useTranslation();
  const items = useQueuedWrites()
    .map(write => ({ id: String(write.sequence), write }))
    .sort((a, b) => Number(needsUser(b.write)) - Number(needsUser(a.write)));

  return (
    <Screen header={<Header title={t('offline.title')} />}>
      <List
        items={items}
        header={
          items.length > 0 && (
            <Text color="muted-foreground">{t('offline.explanation')}</Text>
          )
        }
        renderItem={({ write }) => <PendingWriteCard write={write} />}
        empty={
          <EmptyState
            icon={CloudCheck}
            tone="success"
            title={t('offline.empty.title')}
            message={t('offline.empty.message')}
          />
        }
      />
    </Screen>
  );
}
