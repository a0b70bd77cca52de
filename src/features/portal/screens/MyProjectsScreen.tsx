import House from 'lucide-react-native/icons/house';
import Plus from 'lucide-react-native/icons/plus';
import Ticket from 'lucide-react-native/icons/ticket';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCurrentUser } from '@/shared/infrastructure/session';
import { useStackNavigation } from '@/shared/navigation';
import {
  CardsSkeleton,
  EmptyState,
  IconButton,
  List,
  QueryView,
  Screen,
  TabHeader,
} from '@/shared/ui';
import { PortalProjectCard } from '../components/PortalProjectCard';
import { WaitingForClient } from '../components/WaitingForClient';
import { type PortalProject, usePortalProjects } from '../usePortalProjects';

const isActive = ({ status }: PortalProject) =>
  Number(status === 'in_progress');

export function MyProjectsScreen() {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const [firstName] = useCurrentUser().name.split(' ');
  const query = usePortalProjects();
  const openInviteCode = () => navigation.navigate('InviteCode');

  const header = (
    <TabHeader
      title={t('common.tabs.myProjects')}
      subtitle={t('portal.greeting', { name: firstName })}
      action={
        <IconButton
          icon={Plus}
          variant="tinted"
          label={t('portal.add')}
          onPress={openInviteCode}
        />
      }
    />
  );

  return (
    <Screen header={header}>
      <QueryView query={query} skeleton={<CardsSkeleton count={2} />}>
        {projects => (
          <List
            items={[...projects].sort((a, b) => isActive(b) - isActive(a))}
            onRefresh={query.refetch}
            renderItem={project => (
              <View className="gap-3 pb-2">
                <PortalProjectCard project={project} />
                <WaitingForClient project={project} />
              </View>
            )}
            empty={
              <EmptyState
                icon={House}
                title={t('portal.empty.title')}
                message={t('portal.empty.message')}
                action={{
                  label: t('portal.empty.action'),
                  icon: Ticket,
                  onPress: openInviteCode,
                }}
              />
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}
