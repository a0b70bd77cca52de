import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { sumMoney } from '@/shared/domain/arithmetic';
import { formatMoney } from '@/shared/i18n/format';
import { Card, Figure, Icon, Text, TONES } from '@/shared/ui';
import type { Contract, Milestone } from '../api';
import { MANDATE_TONES } from './milestoneStyles';
import { MandatePill } from './StatusPills';

const AWAITED_STATES: Milestone['state'][] = [
  'requested',
  'approved',
  'disputed',
  'failed',
];

function CollectionBar({
  contract,
  label,
}: {
  contract: Contract;
  label: string;
}) {
  const awaitedMilestones = contract.milestones.filter(({ state }) =>
    AWAITED_STATES.includes(state),
  );
  const getPercent = (amount: string) =>
    (Number(amount) / Number(contract.total)) * 100 || 0;
  const segments = [
    { color: 'bg-success-bar', amount: contract.collectedAmount },
    { color: 'bg-primary', amount: contract.collectingAmount },
    {
      color: 'bg-warning-bar',
      amount: sumMoney(awaitedMilestones.map(({ balance }) => balance)),
    },
  ].filter(({ amount }) => Number(amount) > 0);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(getPercent(contract.collectedAmount))}
      className="h-2 flex-row gap-0.5 overflow-hidden rounded-full bg-muted"
    >
      {segments.map(({ color, amount }) => (
        <View
          key={color}
          className={color}
          style={{ width: `${getPercent(amount)}%` }}
        />
      ))}
    </View>
  );
}

function MandateLine({ contract }: { contract: Contract }) {
  const { t } = useTranslation();
  const { mandateStatus, mandateLastDigits } = contract;
  return (
    <View className="flex-row items-center gap-2">
      <Icon
        icon={ShieldCheck}
        color={TONES[MANDATE_TONES[mandateStatus]].color}
        size={16}
      />
      <Text variant="caption" className="flex-1">
        {t('contracts.mandate.label')}
        {mandateLastDigits && ` ···· ${mandateLastDigits}`}
      </Text>
      <MandatePill status={mandateStatus} />
    </View>
  );
}

export function ContractSummary({
  contract,
  label,
}: {
  contract: Contract;
  label: string;
}) {
  const { t } = useTranslation();
  return (
    <Card>
      <View>
        <Text variant="overline">{label}</Text>
        <View className="flex-row flex-wrap items-baseline gap-x-2">
          <Text variant="title">{formatMoney(contract.collectedAmount)}</Text>
          <Text variant="caption">
            {t('contracts.ofTotal', { total: formatMoney(contract.total) })}
          </Text>
        </View>
      </View>
      <CollectionBar contract={contract} label={label} />
      <View className="flex-row gap-3 rounded-xl bg-muted px-3 py-2.5">
        <Figure
          label={t('contracts.inCollection')}
          value={formatMoney(contract.collectingAmount)}
        />
        <Figure
          label={t('contracts.outstanding')}
          value={formatMoney(contract.outstandingAmount)}
        />
      </View>
      {contract.isDebitAvailable && <MandateLine contract={contract} />}
    </Card>
  );
}
