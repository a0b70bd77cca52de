import { useTranslation } from 'react-i18next';
import { ChipGroup } from '@/shared/ui';
import type { EntryKind } from '../domain/entries';

type Props = {
  /** Null shows both kinds. */
  kind: EntryKind | null;
  onChange: (kind: EntryKind | null) => void;
};

export function KindFilter({ kind, onChange }: Props) {
  const { t } = useTranslation();
  return (
    <ChipGroup<EntryKind | 'all'>
      label={t('moneyEntries.filter')}
      options={[
        { value: 'all', label: t('common.all') },
        { value: 'income', label: t('moneyEntries.income') },
        { value: 'expense', label: t('moneyEntries.expenses') },
      ]}
      value={kind ?? 'all'}
      onChange={value => onChange(value === 'all' ? null : value)}
    />
  );
}
