import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Clock from 'lucide-react-native/icons/clock';
import FileClock from 'lucide-react-native/icons/file-clock';
import FilePen from 'lucide-react-native/icons/file-pen';
import { useTranslation } from 'react-i18next';
import { getToday } from '@/shared/domain/calendarDate';
import { i18n } from '@/shared/i18n';
import { formatFullDate, formatMoney, formatTime } from '@/shared/i18n/format';
import { usePendingWrite } from '@/shared/infrastructure/queue';
import { Notice, PendingPill, Pill, Row, Text } from '@/shared/ui';
import { type AnyBudget, describeLastEvent, getBudgetName } from '../labels';

const STATE_STYLES = {
  draft: { tone: 'neutral', icon: FilePen },
  sent: { tone: 'warning', icon: Clock },
  approved: { tone: 'success', icon: CircleCheck },
  rejected: { tone: 'destructive', icon: CircleX },
  superseded: { tone: 'neutral', icon: FileClock },
} as const;

export function BudgetStatePill({ state }: Pick<AnyBudget, 'state'>) {
  const { t } = useTranslation();
  return (
    <Pill label={t(`budgets.state.${state}`)} tone={STATE_STYLES[state].tone} />
  );
}

export function BudgetRow({
  budget,
  onPress,
}: {
  budget: AnyBudget;
  onPress: () => void;
}) {
  const isPending = usePendingWrite(budget.id) !== undefined;
  return (
    <Row
      {...STATE_STYLES[budget.state]}
      title={getBudgetName(budget)}
      caption={`${budget.title}\n${describeLastEvent(budget)}`.trim()}
      trailing={
        <>
          <Text variant="label" isTabular>
            {formatMoney(budget.total)}
          </Text>
          {isPending ? (
            <PendingPill recordId={budget.id} />
          ) : (
            <BudgetStatePill state={budget.state} />
          )}
        </>
      }
      onPress={onPress}
    />
  );
}

function describeState(budget: AnyBudget): string {
  const {
    state,
    approvedAt,
    approvalChannel,
    approverName,
    rejectionReason,
    validUntil,
  } = budget;
  if (state === 'approved' && approvedAt && approvalChannel) {
    return i18n.t(`budgets.status.approved.${approvalChannel}`, {
      name: approverName ?? i18n.t('budgets.status.formerUser'),
      date: formatFullDate(approvedAt),
      time: formatTime(approvedAt),
    });
  }
  if (state === 'sent' && validUntil) {
    const key =
      validUntil < getToday()
        ? 'budgets.status.expired'
        : 'budgets.status.sent';
    return i18n.t(key, { date: formatFullDate(validUntil) });
  }
  return state === 'rejected'
    ? i18n.t('budgets.status.rejected', { reason: rejectionReason })
    : i18n.t('budgets.status.superseded');
}

/** What became of a budget that was sent. */
export function BudgetStateNotice({ budget }: { budget: AnyBudget }) {
  return (
    <Notice {...STATE_STYLES[budget.state]} message={describeState(budget)} />
  );
}
