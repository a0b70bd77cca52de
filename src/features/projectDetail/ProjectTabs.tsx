import type { ComponentType } from 'react';
import { useUnreadMessageCounts } from '@/features/messages';
import { useStackNavigation } from '@/shared/navigation';
import { type Option, SegmentTabs } from '@/shared/ui';

export type ProjectTab =
  'budget' | 'reports' | 'money' | 'contract' | 'messages';

export type TabDefinition = Option<ProjectTab> & {
  Content: ComponentType<{ projectId: string }>;
};

type Props = {
  projectId: string;
  tabs: TabDefinition[];
  selectedTab?: ProjectTab;
};

/** The selected tab is a route param, so that a notification can open any of them. */
export function ProjectTabs({
  projectId,
  tabs,
  selectedTab = 'budget',
}: Props) {
  const navigation = useStackNavigation();
  const hasUnreadMessages = !!useUnreadMessageCounts()[projectId];
  const Content = tabs.find(({ value }) => value === selectedTab)?.Content;
  return (
    <>
      <SegmentTabs
        options={tabs.map(tab => ({
          ...tab,
          hasBadge: tab.value === 'messages' && hasUnreadMessages,
        }))}
        value={selectedTab}
        onChange={tab => navigation.setParams({ tab })}
      />
      {Content && <Content key={projectId} projectId={projectId} />}
    </>
  );
}
