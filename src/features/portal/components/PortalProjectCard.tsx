import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MediaImage } from '@/features/media';
import { useUnreadMessageCounts } from '@/features/messages';
import {
  isProjectOpen,
  ProjectProgress,
  ProjectStatusPill,
} from '@/features/projects';
import { formatDate, formatMoney } from '@/shared/i18n/format';
import { useStackNavigation } from '@/shared/navigation';
import { Card, Figure, Pill, Text } from '@/shared/ui';
import type { PortalProject } from '../usePortalProjects';

export function PortalProjectCard({ project }: { project: PortalProject }) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const unreadCount = useUnreadMessageCounts()[project.id];
  const { payments } = project;

  function openProject() {
    const tab = project.latestPhoto ? 'reports' : 'budget';
    navigation.navigate('ProjectDetail', { projectId: project.id, tab });
  }

  return (
    <Card isFlush onPress={openProject}>
      {project.latestPhoto && (
        <MediaImage media={project.latestPhoto} className="h-44" />
      )}
      <View className="gap-3 p-4">
        <View className="gap-0.5">
          <View className="flex-row items-center gap-2">
            <Text variant="heading" numberOfLines={2} className="flex-1">
              {project.name}
            </Text>
            {!!unreadCount && (
              <Pill
                icon={MessageCircle}
                tone="info"
                label={String(unreadCount)}
              />
            )}
            <ProjectStatusPill status={project.status} />
          </View>
          <Text variant="caption">
            {isProjectOpen(project)
              ? t('portal.companyAndEnd', {
                  company: project.companyName,
                  date: formatDate(project.plannedEndDate),
                })
              : project.companyName}
          </Text>
        </View>
        {project.status === 'in_progress' && (
          <ProjectProgress percent={project.percentComplete} />
        )}
        {payments && (
          <View className="flex-row gap-2 rounded-xl bg-muted px-3 py-2.5">
            <Figure
              label={t('portal.paid')}
              value={formatMoney(payments.paid)}
            />
            <Figure
              label={t('portal.outstanding')}
              value={formatMoney(payments.outstanding)}
            />
          </View>
        )}
      </View>
    </Card>
  );
}
