import { formatPhone } from '@/shared/domain/phone';
import { usePendingWrite } from '@/shared/infrastructure/queue';
import { Avatar, PendingPill, Row } from '@/shared/ui';
import type { Client } from '../api';

type Props = { client: Client; onPress: () => void };

export function ClientRow({ client, onPress }: Props) {
  const pendingWrite = usePendingWrite(client.id);
  return (
    <Row
      leading={<Avatar name={client.name} />}
      title={client.name}
      caption={formatPhone(client.phone)}
      trailing={pendingWrite && <PendingPill recordId={client.id} />}
      onPress={onPress}
    />
  );
}
