import Phone from 'lucide-react-native/icons/phone';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PortalBudgetsTab } from '@/features/budgets';
import { PortalMilestonesTab } from '@/features/contracts';
import { MessagesTab } from '@/features/messages';
import { usePortalProjects } from '@/features/portal';
import { ContactCard } from '@/features/projects';
import { ReportsTab } from '@/features/reports';
import { findInList } from '@/shared/infrastructure/query';
import type { ScreenProps } from '@/shared/navigation';
import { Header, IconButton, QueryView, Screen, Sheet } from '@/shared/ui';
import { describeProject } from '../describeProject';
import { ProjectTabs, type TabDefinition } from '../ProjectTabs';

export function PortalProjectScreen({ route }: ScreenProps<'ProjectDetail'>) {
  const { t } = useTranslation();
  const { projectId, tab } = route.params;
  const query = findInList(usePortalProjects(), projectId);
  const project = query.data;
  const [isContactOpen, setIsContactOpen] = useState(false);

  const tabs: TabDefinition[] = [
    {
      value: 'budget',
      label: t('projects.tabs.budget'),
      Content: PortalBudgetsTab,
    },
    {
      value: 'reports',
      label: t('projects.tabs.reports'),
      Content: ReportsTab,
    },
    {
      value: 'contract',
      label: t('projects.tabs.milestones'),
      Content: PortalMilestonesTab,
    },
    {
      value: 'messages',
      label: t('projects.tabs.messages'),
      Content: MessagesTab,
    },
  ];
  const header = (
    <Header
      title={project?.name ?? ''}
      subtitle={project && describeProject(project.companyName, project)}
      action={
        !!project?.companyPhone && (
          <IconButton
            icon={Phone}
            label={t('portal.contact')}
            onPress={() => setIsContactOpen(true)}
          />
        )
      }
    />
  );

  return (
    <Screen header={header}>
      <QueryView query={query}>
        {() => (
          <ProjectTabs projectId={projectId} tabs={tabs} selectedTab={tab} />
        )}
      </QueryView>
      {isContactOpen && project && (
        <Sheet
          title={project.companyName}
          onClose={() => setIsContactOpen(false)}
        >
          <ContactCard phone={project.companyPhone} email={null} />
        </Sheet>
      )}
    </Screen>
  );
}
