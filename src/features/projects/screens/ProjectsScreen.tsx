import HardHat from 'lucide-react-native/icons/hard-hat';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStackNavigation } from '@/shared/navigation';
import {
  CardsSkeleton,
  ChipGroup,
  EmptyState,
  IconButton,
  List,
  NoResults,
  QueryView,
  Screen,
  SearchField,
  TabHeader,
} from '@/shared/ui';
import type { ProjectStatus } from '../api';
import { ProjectCard } from '../components/ProjectCard';
import { useProjects } from '../hooks/useProjects';
import { searchProjects, STATUS_ORDER } from '../searchProjects';

export function ProjectsScreen() {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const query = useProjects();
  const [searchText, setSearchText] = useState('');
  const [status, setStatus] = useState<ProjectStatus | 'all'>('all');
  const openForm = () => navigation.navigate('ProjectForm');

  const header = (
    <TabHeader
      title={t('common.tabs.projects')}
      subtitle={query.data && t('projects.count', { count: query.data.length })}
      action={
        <IconButton
          icon={Plus}
          variant="primary"
          label={t('projects.new')}
          onPress={openForm}
        />
      }
    />
  );
  const filters = (
    <>
      <SearchField
        value={searchText}
        onChange={setSearchText}
        placeholder={t('projects.search')}
      />
      <ChipGroup
        isScrollable
        label={t('projects.statusFilter')}
        value={status}
        onChange={setStatus}
        options={[
          { value: 'all', label: t('projects.allStatuses') },
          ...STATUS_ORDER.map(value => ({
            value,
            label: t(`projects.status.${value}`),
          })),
        ]}
      />
    </>
  );
  const emptyState = (
    <EmptyState
      icon={HardHat}
      title={t('projects.empty.title')}
      message={t('projects.empty.message')}
      action={{
        label: t('projects.empty.action'),
        icon: Plus,
        onPress: openForm,
      }}
    />
  );

  return (
    <Screen header={header}>
      <QueryView query={query} skeleton={<CardsSkeleton />}>
        {projects => (
          <List
            items={searchProjects(projects, searchText).filter(
              project => status === 'all' || project.status === status,
            )}
            onRefresh={query.refetch}
            header={projects.length > 0 && filters}
            empty={projects.length > 0 ? <NoResults /> : emptyState}
            renderItem={project => <ProjectCard project={project} />}
          />
        )}
      </QueryView>
    </Screen>
  );
}
