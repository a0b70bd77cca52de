import FileText from 'lucide-react-native/icons/file-text';
import { useTranslation } from 'react-i18next';
import { MilestoneApprovalCard } from '@/features/contracts';
import { formatMoney, formatRelativeDay } from '@/shared/i18n/format';
import { useStackNavigation } from '@/shared/navigation';
import { Card, Row, SectionTitle, Text } from '@/shared/ui';
import type { PortalProject } from '../usePortalProjects';

/** The budgets and milestones of one project that await the client's answer or transfer. */
export function WaitingForClient({ project }: { project: PortalProject }) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { id: projectId, sentBudgets, awaitingMilestoneIds } = project;

  if (sentBudgets.length + awaitingMilestoneIds.length === 0) {
    return null;
  }
  return (
    <>
      <SectionTitle title={t('portal.waiting')} />
      {sentBudgets.map(budget => (
        <Card key={budget.id} isFlush>
          <Row
            icon={FileText}
            title={t(`portal.review.${budget.kind}`, {
              version: budget.version,
            })}
            caption={t('portal.sent', {
              day: formatRelativeDay(budget.sentAt),
            })}
            trailing={
              <Text variant="label" isTabular>
                {formatMoney(budget.total)}
              </Text>
            }
            onPress={() =>
              navigation.navigate('Budget', { projectId, budgetId: budget.id })
            }
          />
        </Card>
      ))}
      {awaitingMilestoneIds.map(milestoneId => (
        <MilestoneApprovalCard
          key={milestoneId}
          projectId={projectId}
          milestoneId={milestoneId}
        />
      ))}
    </>
  );
}
