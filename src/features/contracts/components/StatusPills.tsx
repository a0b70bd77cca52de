import { useTranslation } from 'react-i18next';
import { Pill } from '@/shared/ui';
import type { Contract, Milestone } from '../api';
import { MANDATE_TONES, STATE_STYLES } from './milestoneStyles';

export function MilestonePill({ state }: { state: Milestone['state'] }) {
  const { t } = useTranslation();
  const { tone, pillTone = tone } = STATE_STYLES[state];
  return <Pill label={t(`contracts.states.${state}`)} tone={pillTone} />;
}

export function MandatePill({ status }: { status: Contract['mandateStatus'] }) {
  const { t } = useTranslation();
  return (
    <Pill
      label={t(`contracts.mandate.statuses.${status}`)}
      tone={MANDATE_TONES[status]}
    />
  );
}
