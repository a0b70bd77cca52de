import HardHat from 'lucide-react-native/icons/hard-hat';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Ticket from 'lucide-react-native/icons/ticket';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ClientFormSheet, useClients } from '@/features/clients';
import { findInList } from '@/shared/infrastructure/query';
import { type ScreenProps, useStackNavigation } from '@/shared/navigation';
import {
  BottomBar,
  Button,
  EmptyState,
  Header,
  IconButton,
  List,
  PendingPill,
  QueryView,
  Screen,
  SectionTitle,
  showToast,
} from '@/shared/ui';
import { ContactCard } from '../components/ContactCard';
import { InviteSheet } from '../components/InviteSheet';
import { ProjectCard } from '../components/ProjectCard';
import { ProjectPickerSheet } from '../components/ProjectPickerSheet';
import { useProjects } from '../hooks/useProjects';

type OpenSheet =
  { type: 'edit' | 'pickProject' } | { type: 'invite'; projectId: string };

/** A client's contact details and projects. An invite is always for one project. */
export function ClientDetailScreen({ route }: ScreenProps<'ClientDetail'>) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { clientId } = route.params;
  const query = findInList(useClients(), clientId);
  const projectsQuery = useProjects();
  const projects =
    projectsQuery.data?.filter(project => project.clientId === clientId) ?? [];
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const closeSheet = () => setSheet(null);

  function startInvite() {
    const [onlyProject, secondProject] = projects;
    setSheet(
      onlyProject && !secondProject
        ? { type: 'invite', projectId: onlyProject.id }
        : { type: 'pickProject' },
    );
  }

  const editButton = query.data && (
    <IconButton
      icon={Pencil}
      label={t('clients.edit')}
      onPress={() => setSheet({ type: 'edit' })}
    />
  );

  return (
    <Screen
      header={<Header title={query.data?.name ?? ''} action={editButton} />}
    >
      <QueryView query={query}>
        {client => (
          <>
            <List
              items={projects}
              onRefresh={projectsQuery.refetch}
              renderItem={project => <ProjectCard project={project} />}
              header={
                <>
                  <ContactCard phone={client.phone} email={client.email} />
                  <SectionTitle
                    title={t('common.tabs.projects')}
                    trailing={<PendingPill recordId={clientId} />}
                  />
                </>
              }
              empty={
                projectsQuery.data && (
                  <EmptyState
                    icon={HardHat}
                    title={t('projects.empty.title')}
                    message={t('clients.noProjects')}
                  />
                )
              }
            />
            <BottomBar>
              <View className="flex-row gap-3">
                {projects.length > 0 && (
                  <Button
                    label={t('clients.invite')}
                    icon={Ticket}
                    variant="secondary"
                    onPress={startInvite}
                    className="flex-1"
                  />
                )}
                <Button
                  label={t('projects.new')}
                  icon={Plus}
                  onPress={() =>
                    navigation.navigate('ProjectForm', { clientId })
                  }
                  className="flex-1"
                />
              </View>
            </BottomBar>
          </>
        )}
      </QueryView>
      {sheet?.type === 'edit' && (
        <ClientFormSheet
          client={query.data}
          onClose={closeSheet}
          onSaved={() => {
            closeSheet();
            showToast(t('clients.saved'));
          }}
        />
      )}
      {sheet?.type === 'pickProject' && (
        <ProjectPickerSheet
          filter={project => project.clientId === clientId}
          onPick={({ id }) => setSheet({ type: 'invite', projectId: id })}
          onClose={closeSheet}
        />
      )}
      {sheet?.type === 'invite' && (
        <InviteSheet projectId={sheet.projectId} onClose={closeSheet} />
      )}
    </Screen>
  );
}
