import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { sumMoney } from '@/shared/domain/arithmetic';
import { formatMoney } from '@/shared/i18n/format';
import { Card, Figure, Icon, ProgressBar, Text, TONES } from '@/shared/ui';
import { FigurePanel } from '@/shared/ui/FigurePanel';
import type { Contract, Milestone } from '../api';
import { MANDATE_TONES } from './milestoneStyles';
import { MandatePill } from './StatusPills';

const AWAITED_STATES: Milestone['state'][] = [
  'requested',
  'approved',
  'disputed',
  'failed',
];

type Props = { contract: Contract; label: string };

function CollectionBar({ contract, label }: Props) {
  const awaitedMilestones = contract.milestones.filter(({ state }) =>
    AWAITED_STATES.includes(state),
  );
  const getPercent = (amount: string) =>
    (Number(amount) / Number(contract.total)) * 100 || 0;
  const awaitedAmount = sumMoney(
    awaitedMilestones.map(({ balance }) => balance),
  );
  return (
    <ProgressBar
      label={label}
      percent={getPercent(contract.collectedAmount)}
      fillClassName="bg-success-bar"
      extraSegments={[
        {
          percent: getPercent(contract.collectingAmount),
          className: 'bg-primary',
        },
        { percent: getPercent(awaitedAmount), className: 'bg-warning-bar' },
      ]}
    />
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

export function ContractSummary({ contract, label }: Props) {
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
      <FigurePanel>
        <Figure
          label={t('contracts.inCollection')}
          value={formatMoney(contract.collectingAmount)}
        />
        <Figure
          label={t('contracts.outstanding')}
          value={formatMoney(contract.outstandingAmount)}
        />
      </FigurePanel>
      {contract.isDebitAvailable && <MandateLine contract={contract} />}
    </Card>
  );
}
