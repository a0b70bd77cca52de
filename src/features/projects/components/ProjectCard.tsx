import ChevronRight from 'lucide-react-native/icons/chevron-right';
import MapPin from 'lucide-react-native/icons/map-pin';
import User from 'lucide-react-native/icons/user';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatMarginPercent, formatMoney } from '@/shared/i18n/format';
import { useStackNavigation } from '@/shared/navigation';
import {
  Card,
  Figure,
  Icon,
  type IconComponent,
  PendingPill,
  Text,
} from '@/shared/ui';
import type { Project } from '../api';
import { ProjectProgress } from './ProjectProgress';
import { ProjectStatusPill } from './ProjectStatusPill';

function Detail({ icon, text }: { icon: IconComponent; text: string }) {
  return (
    <View className="shrink flex-row items-center gap-1">
      <Icon icon={icon} color="muted-foreground" size={14} />
      <Text variant="caption" numberOfLines={1} className="shrink">
        {text}
      </Text>
    </View>
  );
}

export function ProjectCard({ project }: { project: Project }) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  return (
    <Card
      onPress={() =>
        navigation.navigate('ProjectDetail', { projectId: project.id })
      }
    >
      <View className="gap-0.5">
        <View className="flex-row items-center gap-2">
          <Text variant="heading" numberOfLines={2} className="flex-1">
            {project.name}
          </Text>
          <PendingPill recordId={project.id} />
          <ProjectStatusPill status={project.status} />
        </View>
        <View className="flex-row gap-3">
          <Detail icon={User} text={project.clientName} />
          {project.address !== '' && (
            <Detail icon={MapPin} text={project.address} />
          )}
        </View>
      </View>
      {project.status === 'in_progress' && (
        <ProjectProgress percent={project.percentComplete} />
      )}
      <View className="flex-row items-center gap-2 rounded-xl bg-muted px-3 py-2.5">
        <Figure
          label={t('projects.budget')}
          value={formatMoney(project.budgetTotal)}
        />
        <Figure
          label={t('projects.margin')}
          value={formatMarginPercent(project.marginPct)}
          valueColor={Number(project.marginPct) < 0 ? 'destructive' : undefined}
        />
        <Icon icon={ChevronRight} color="muted-foreground" size={18} />
      </View>
    </Card>
  );
}
