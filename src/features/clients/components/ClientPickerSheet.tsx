import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, PickerSheet } from '@/shared/ui';
import type { Client } from '../api';
import { useClients } from '../hooks/useClients';
import { searchClients } from '../searchClients';
import { ClientFormSheet } from './ClientFormSheet';
import { ClientRow } from './ClientRow';

type Props = { onPick: (client: Client) => void; onClose: () => void };

/** Picks a client or creates one. With no clients yet, it opens on the form. */
export function ClientPickerSheet({ onPick, onClose }: Props) {
  const { t } = useTranslation();
  const clients = useClients();
  const [isCreating, setIsCreating] = useState(clients.data?.length === 0);

  return isCreating ? (
    <ClientFormSheet onSaved={onPick} onClose={onClose} />
  ) : (
    <PickerSheet
      title={t('clients.choose')}
      query={clients}
      searchPlaceholder={t('clients.search')}
      emptyMessage={t('clients.empty.title')}
      searchItems={searchClients}
      renderRow={client => (
        <ClientRow
          key={client.id}
          client={client}
          onPress={() => onPick(client)}
        />
      )}
      action={
        <Button
          label={t('clients.new')}
          icon={UserPlus}
          variant="secondary"
          onPress={() => setIsCreating(true)}
        />
      }
      onClose={onClose}
    />
  );
}
