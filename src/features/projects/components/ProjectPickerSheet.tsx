import HardHat from 'lucide-react-native/icons/hard-hat';
import { useTranslation } from 'react-i18next';
import { mapQueryState } from '@/shared/infrastructure/query';
import { PickerSheet, Row } from '@/shared/ui';
import type { Project } from '../api';
import { useProjects } from '../hooks/useProjects';
import { searchProjects, STATUS_ORDER } from '../searchProjects';
import { ProjectStatusPill } from './ProjectStatusPill';

type Props = {
  filter?: (project: Project) => boolean;
  onPick: (project: Project) => void;
  onClose: () => void;
};

function searchInStatusOrder(projects: Project[], text: string): Project[] {
  return searchProjects(projects, text).sort(
    (a, b) => STATUS_ORDER.indexOf(a.status) - STATUS_ORDER.indexOf(b.status),
  );
}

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
      searchItems={searchInStatusOrder}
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
