import Check from 'lucide-react-native/icons/check';
import FilePlus from 'lucide-react-native/icons/file-plus';
import FileText from 'lucide-react-native/icons/file-text';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { formatMoney, formatRelativeDay } from '@/shared/i18n/format';
import type { Schemas } from '@/shared/infrastructure/api';
import { useStackNavigation } from '@/shared/navigation';
import { Row, RowGroup, SectionTitle, Text } from '@/shared/ui';
import { ExpandableRows } from './ExpandableRows';

type Approval = Schemas['PendingApproval'];

const APPROVAL_ICONS = {
  budget: { icon: FileText, tone: 'info' },
  change_order: { icon: FilePlus, tone: 'info' },
  requested_milestone: { icon: HandCoins, tone: 'warning' },
  disputed_milestone: { icon: TriangleAlert, tone: 'destructive' },
} as const;

function ApprovalRow({ approval }: { approval: Approval }) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { kind, subjectId, projectId, projectName, version, title } = approval;
  const isBudget = kind === 'budget' || kind === 'change_order';
  return (
    <Row
      {...APPROVAL_ICONS[kind]}
      title={t(`dashboard.approvals.${kind}`, { version, title })}
      caption={`${projectName} · ${formatRelativeDay(approval.pendingSince)}`}
      trailing={
        <Text weight="semibold" isTabular>
          {formatMoney(approval.amount)}
        </Text>
      }
      onPress={() =>
        isBudget
          ? navigation.navigate('Budget', { projectId, budgetId: subjectId })
          : navigation.navigate('Milestone', {
              projectId,
              milestoneId: subjectId,
            })
      }
    />
  );
}

export function PendingApprovals({ approvals }: { approvals: Approval[] }) {
  const { t } = useTranslation();
  const title = t('dashboard.approvals.title');
  if (approvals.length === 0) {
    return (
      <>
        <SectionTitle title={title} />
        <RowGroup>
          <Row
            icon={Check}
            tone="success"
            title={t('dashboard.approvals.none')}
            caption={t('dashboard.approvals.noneHint')}
          />
        </RowGroup>
      </>
    );
  }
  return (
    <>
      <SectionTitle title={`${title} · ${approvals.length}`} />
      <ExpandableRows
        items={approvals}
        renderRow={approval => (
          <ApprovalRow key={approval.subjectId} approval={approval} />
        )}
      />
    </>
  );
}
