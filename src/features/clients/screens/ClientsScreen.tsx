import Plus from 'lucide-react-native/icons/plus';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStackNavigation } from '@/shared/navigation';
import {
  EmptyState,
  IconButton,
  List,
  NoResults,
  QueryView,
  Screen,
  SearchField,
  showToast,
  TabHeader,
} from '@/shared/ui';
import { ClientFormSheet } from '../components/ClientFormSheet';
import { ClientRow } from '../components/ClientRow';
import { useClients } from '../hooks/useClients';
import { searchClients } from '../searchClients';

export function ClientsScreen() {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const query = useClients();
  const [searchText, setSearchText] = useState('');
  const [isCreating, setIsCreating] = useState(false);
  const openForm = () => setIsCreating(true);

  const header = (
    <TabHeader
      title={t('common.tabs.clients')}
      subtitle={query.data && t('clients.count', { count: query.data.length })}
      action={
        <IconButton
          icon={Plus}
          variant="primary"
          label={t('clients.new')}
          onPress={openForm}
        />
      }
    />
  );
  const emptyState = (
    <EmptyState
      icon={Users}
      title={t('clients.empty.title')}
      message={t('clients.empty.message')}
      action={{
        label: t('clients.empty.action'),
        icon: Plus,
        onPress: openForm,
      }}
    />
  );

  return (
    <Screen header={header}>
      <QueryView query={query}>
        {clients => (
          <List
            variant="rows"
            items={searchClients(clients, searchText)}
            onRefresh={query.refetch}
            header={
              clients.length > 0 && (
                <SearchField
                  value={searchText}
                  onChange={setSearchText}
                  placeholder={t('clients.search')}
                />
              )
            }
            empty={clients.length > 0 ? <NoResults /> : emptyState}
            renderItem={client => (
              <ClientRow
                client={client}
                onPress={() =>
                  navigation.navigate('ClientDetail', { clientId: client.id })
                }
              />
            )}
          />
        )}
      </QueryView>
      {isCreating && (
        <ClientFormSheet
          onClose={() => setIsCreating(false)}
          onSaved={() => {
            setIsCreating(false);
            showToast(t('clients.saved'));
          }}
        />
      )}
    </Screen>
  );
}
