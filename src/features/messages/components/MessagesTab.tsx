import MessagesSquare from 'lucide-react-native/icons/messages-square';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { InviteSheet } from '@/features/projects';
import { useCurrentUser } from '@/shared/infrastructure/session';
import {
  EmptyState,
  Notice,
  QueryView,
  ScrollContent,
  Skeleton,
} from '@/shared/ui';
import { buildThreadRows } from '../domain/threadRows';
import { useMessages } from '../hooks/useMessages';
import { useOpenThread } from '../hooks/useOpenThread';
import { useParticipants } from '../hooks/useParticipants';
import { Composer } from './Composer';
import { MessageList } from './MessageList';

const SKELETON = (
  <>
    <Skeleton className="h-14 w-3/4" />
    <Skeleton className="h-10 w-1/2 self-end" />
    <Skeleton className="h-10 w-3/5" />
    <Skeleton className="h-14 w-3/4 self-end" />
  </>
);

function EmptyThread() {
  const { t } = useTranslation();
  const isClient = useCurrentUser().role === 'client';
  return (
    <ScrollContent>
      <EmptyState
        icon={MessagesSquare}
        title={t('messages.empty.title')}
        message={t(`messages.empty.${isClient ? 'client' : 'contractor'}`)}
      />
    </ScrollContent>
  );
}

export function MessagesTab({ projectId }: { projectId: string }) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const query = useMessages(projectId);
  const participants = useParticipants(projectId);
  const [isInviting, setIsInviting] = useState(false);
  const rows = useMemo(
    () => buildThreadRows(query.data ?? [], participants ?? [], user.id),
    [query.data, participants, user.id],
  );
  useOpenThread(projectId, query.data ?? []);

  return (
    <>
      {participants?.length === 1 && (
        <View className="px-5 pb-3">
          <Notice
            icon={UserPlus}
            message={t('messages.noClient')}
            onPress={() => setIsInviting(true)}
          />
        </View>
      )}
      {query.isPartial && (
        <View className="px-5 pb-3">
          <Notice tone="neutral" message={t('messages.partial')} />
        </View>
      )}
      <QueryView query={query} skeleton={SKELETON}>
        {() =>
          rows.length === 0 ? (
            <EmptyThread />
          ) : (
            <MessageList projectId={projectId} rows={rows} />
          )
        }
      </QueryView>
      <Composer projectId={projectId} />
      {isInviting && (
        <InviteSheet
          projectId={projectId}
          onClose={() => setIsInviting(false)}
        />
      )}
    </>
  );
}
