import Archive from 'lucide-react-native/icons/archive';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useTranslation } from 'react-i18next';
import { formatFullDate } from '@/shared/i18n/format';
import { Row, RowGroup } from '@/shared/ui';
import type { DeletionTerms } from '../api';

/** The date of the erasure and what it keeps, shown both before the request and on its receipt. */
export function DeletionTermsRows({ terms }: { terms: DeletionTerms }) {
  const { t } = useTranslation();
  const { retainedContractCount: count, retentionYears: years } = terms;
  return (
    <RowGroup>
      <Row
        icon={CalendarClock}
        title={t('account.deletion.erasedBy', {
          date: formatFullDate(terms.completesBy),
        })}
        caption={t('account.deletion.erasedByCaption')}
      />
      <Row
        icon={Archive}
        tone="warning"
        title={
          count > 0
            ? t('account.deletion.kept', { count, years })
            : t('account.deletion.noneKept')
        }
        caption={t(
          count > 0
            ? 'account.deletion.keptCaption'
            : 'account.deletion.noneKeptCaption',
        )}
      />
    </RowGroup>
  );
}
