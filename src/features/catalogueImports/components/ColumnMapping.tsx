import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipGroup, Pill, Row, RowGroup, Sheet } from '@/shared/ui';
import type { ImportInspection } from '../api';
import {
  assignField,
  type ColumnFields,
  IMPORT_FIELDS,
} from '../domain/columnFields';

const IGNORED = 'ignored';
const CHOICES = [...IMPORT_FIELDS, IGNORED] as const;

type Props = {
  columns: ImportInspection['columns'];
  fields: ColumnFields;
  onChange: (fields: ColumnFields) => void;
};

export function ColumnMapping({ columns, fields, onChange }: Props) {
  const { t } = useTranslation();
  const [openIndex, setOpenIndex] = useState<number>();
  const getTitle = (index: number) =>
    columns[index]?.heading ||
    t('catalogueImports.mapping.column', { number: index + 1 });

  return (
    <>
      <RowGroup>
        {columns.map(({ examples }, index) => (
          <Row
            key={index}
            title={getTitle(index)}
            caption={examples.join(' · ')}
            trailing={
              <Pill
                icon={ChevronDown}
                tone={fields[index] ? 'info' : 'neutral'}
                label={t(`catalogueImports.fields.${fields[index] ?? IGNORED}`)}
              />
            }
            onPress={() => setOpenIndex(index)}
          />
        ))}
      </RowGroup>
      {openIndex !== undefined && (
        <Sheet
          title={getTitle(openIndex)}
          subtitle={t('catalogueImports.mapping.question')}
          onClose={() => setOpenIndex(undefined)}
        >
          <ChipGroup
            label={t('catalogueImports.mapping.question')}
            options={CHOICES.map(value => ({
              value,
              label: t(`catalogueImports.fields.${value}`),
            }))}
            value={fields[openIndex] ?? IGNORED}
            onChange={value => {
              const field = value === IGNORED ? null : value;
              onChange(assignField(fields, openIndex, field));
              setOpenIndex(undefined);
            }}
          />
        </Sheet>
      )}
    </>
  );
}
