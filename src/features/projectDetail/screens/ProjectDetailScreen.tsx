import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BudgetsTab } from '@/features/budgets';
import { ContractTab } from '@/features/contracts';
import { MessagesTab } from '@/features/messages';
import { MoneyTab } from '@/features/moneyEntries';
import {
  InviteSheet,
  ProjectActionsSheet,
  useProject,
} from '@/features/projects';
import { ReportsTab } from '@/features/reports';
import type { ScreenProps } from '@/shared/navigation';
import { Header, IconButton, QueryView, Screen } from '@/shared/ui';
import { describeProject } from '../describeProject';
import { ProjectTabs, type TabDefinition } from '../ProjectTabs';

export function ProjectDetailScreen({ route }: ScreenProps<'ProjectDetail'>) {
  const { t } = useTranslation();
  const { projectId, tab } = route.params;
  const query = useProject(projectId);
  const project = query.data;
  const [sheet, setSheet] = useState<'actions' | 'invite' | null>(null);
  const closeSheet = () => setSheet(null);

  const tabs: TabDefinition[] = [
    { value: 'budget', label: t('projects.tabs.budget'), Content: BudgetsTab },
    {
      value: 'reports',
      label: t('projects.tabs.reports'),
      Content: ReportsTab,
    },
    { value: 'money', label: t('projects.tabs.money'), Content: MoneyTab },
    {
      value: 'contract',
      label: t('projects.tabs.contract'),
      Content: ContractTab,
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
      subtitle={project && describeProject(project.clientName, project)}
      action={
        project && (
          <IconButton
            icon={Ellipsis}
            label={t('common.moreActions')}
            onPress={() => setSheet('actions')}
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
      {sheet === 'actions' && project && (
        <ProjectActionsSheet
          project={project}
          onInvite={() => setSheet('invite')}
          onClose={closeSheet}
        />
      )}
      {sheet === 'invite' && (
        <InviteSheet projectId={projectId} onClose={closeSheet} />
      )}
    </Screen>
  );
}
