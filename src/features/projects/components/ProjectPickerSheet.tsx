import HardHat from 'lucide-react-native/icons/hard-hat';
import { useTranslation } from 'react-i18next';
import { mapQueryState } from '@/shared/infrastructure/query';
import { PickerSheet, Row } from '@/shared/ui';
import type { Project } from '../api';
import { useProjects } from '../hooks/useProjects';
import { searchProjects } from '../searchProjects';
import { ProjectStatusPill } from './ProjectStatusPill';

type Props = {
  filter?: (project: Project) => boolean;
  onPick: (project: Project) => void;
  onClose: () => void;
};

export function ProjectPickerSheet({
  filter = () => true,
  onPick,
  onClose,
}: Props) {
  const { t } = useTranslation();
  return (
    <PickerSheet
      title={t('projects.choose')}
      query={mapQueryState(useProjects(), projects => projects.filter(filter))}
      searchPlaceholder={t('projects.search')}
      emptyMessage={t('projects.noneToChoose')}
      searchItems={searchProjects}
      renderRow={project => (
        <Row
          key={project.id}
          icon={HardHat}
          title={project.name}
          caption={project.clientName}
          trailing={<ProjectStatusPill status={project.status} />}
          onPress={() => onPick(project)}
        />
      )}
      onClose={onClose}
    />
  );
}
