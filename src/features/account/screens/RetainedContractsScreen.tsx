import Archive from 'lucide-react-native/icons/archive';
import FileText from 'lucide-react-native/icons/file-text';
import { useTranslation } from 'react-i18next';
import { formatMoney } from '@/shared/i18n/format';
import { useCurrentUser } from '@/shared/infrastructure/session';
import { useStackNavigation } from '@/shared/navigation';
import {
  EmptyState,
  Header,
  List,
  Notice,
  QueryView,
  Row,
  Screen,
  Text,
} from '@/shared/ui';
import { useRetainedContracts } from '../hooks/useRetainedContracts';

export function RetainedContractsScreen() {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const query = useRetainedContracts();
  const isContractor = useCurrentUser().role === 'contractor';

  return (
    <Screen header={<Header title={t('account.retained.title')} />}>
      <QueryView query={query}>
        {records => (
          <List
            variant="rows"
            items={records}
            onRefresh={query.refetch}
            header={
              records.length > 0 && (
                <Notice message={t('account.retained.explanation')} />
              )
            }
            empty={
              <EmptyState
                icon={Archive}
                tone="neutral"
                title={t('account.retained.empty')}
                message={t('account.retained.explanation')}
              />
            }
            renderItem={({ id, snapshot }) => (
              <Row
                icon={FileText}
                title={snapshot.projectName}
                caption={
                  isContractor ? snapshot.clientName : snapshot.companyName
                }
                trailing={
                  <Text variant="label" isTabular>
                    {formatMoney(snapshot.total)}
                  </Text>
                }
                onPress={() =>
                  navigation.navigate('RetainedContract', { recordId: id })
                }
              />
            )}
          />
        )}
      </QueryView>
    </Screen>
  );
}
