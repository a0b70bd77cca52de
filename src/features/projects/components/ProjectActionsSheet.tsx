import Ban from 'lucide-react-native/icons/ban';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Pencil from 'lucide-react-native/icons/pencil';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import User from 'lucide-react-native/icons/user';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useTranslation } from 'react-i18next';
import { formatDate } from '@/shared/i18n/format';
import { useIsPendingCreation } from '@/shared/infrastructure/queue';
import { useStackNavigation } from '@/shared/navigation';
import { ActionSheet, type SheetAction } from '@/shared/ui';
import { type Project, type StatusAction } from '../api';
import { useProjectStatusChange } from '../hooks/useProjectStatusChange';
import { isProjectOpen } from '../searchProjects';

const STATUS_ACTION_STYLES = {
  finish: { icon: CircleCheck, tone: 'success' },
  cancel: { icon: Ban, tone: 'destructive' },
  reopen: { icon: RotateCcw, tone: 'info' },
} as const;

function useStatusActions(project: Project): SheetAction[] {
  const { t } = useTranslation();
  const isProjectPending = useIsPendingCreation(project.id);
  const { changeStatus } = useProjectStatusChange(project.id);

  const actions: StatusAction[] = isProjectOpen(project)
    ? ['finish', 'cancel']
    : ['reopen'];
  return actions.map(action => ({
    ...STATUS_ACTION_STYLES[action],
    title: t(`projects.actions.${action}.label`),
    needsConnection: true,
    isDisabled: isProjectPending,
    onPress: () => changeStatus(action),
  }));
}

type Props = { project: Project; onInvite: () => void; onClose: () => void };

export function ProjectActionsSheet({ project, onInvite, onClose }: Props) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const statusActions = useStatusActions(project);
  const dates = `${formatDate(project.startDate)} – ${formatDate(project.plannedEndDate)}`;

  return (
    <ActionSheet
      title={project.name}
      subtitle={[project.address, dates].filter(Boolean).join(' · ')}
      onClose={onClose}
      actions={[
        {
          icon: UserPlus,
          title: t('projects.invite.title'),
          onPress: onInvite,
        },
        {
          icon: User,
          title: project.clientName,
          onPress: () =>
            navigation.navigate('ClientDetail', { clientId: project.clientId }),
        },
        {
          icon: Pencil,
          title: t('projects.edit'),
          onPress: () =>
            navigation.navigate('ProjectForm', { projectId: project.id }),
        },
        ...statusActions,
      ]}
    />
  );
}
