import { useTranslation } from 'react-i18next';
import { formatMoney } from '@/shared/i18n/format';
import { Figure } from '@/shared/ui';
import { FigurePanel } from '@/shared/ui/FigurePanel';
import type { EstimateLine } from '../api';
import { calculateRates } from '../domain/scaling';

/** What an estimate costs per m² and whatever the area, excluding VAT. */
export function EstimateRates({ lines }: { lines: EstimateLine[] }) {
  const { t } = useTranslation();
  const { amountPerM2, fixedAmount } = calculateRates(lines);
  return (
    <FigurePanel>
      <Figure label={t('estimates.perM2')} value={formatMoney(amountPerM2)} />
      <Figure label={t('estimates.fixed')} value={formatMoney(fixedAmount)} />
    </FigurePanel>
  );
}
