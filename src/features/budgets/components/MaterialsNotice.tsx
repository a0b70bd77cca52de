import { useTranslation } from 'react-i18next';
import { formatPercent } from '@/shared/i18n/format';
import { Notice } from '@/shared/ui';
import { MAX_MATERIALS_SHARE_PCT } from '../domain/totals';

/** Compares the materials' share with the limit of the reduced VAT rate. */
export function MaterialsNotice({ sharePct }: { sharePct: number }) {
  const { t } = useTranslation();
  const isOverLimit = sharePct > MAX_MATERIALS_SHARE_PCT;
  return (
    <Notice
      tone={isOverLimit ? 'warning' : 'neutral'}
      message={t(
        isOverLimit ? 'budgets.vat.overLimit' : 'budgets.vat.withinLimit',
        {
          share: formatPercent(sharePct, 1),
        },
      )}
    />
  );
}
