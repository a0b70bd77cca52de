import type { ImportField } from '../api';

/** The field that each column of a file holds, in order. Null ignores the column. */
export type ColumnFields = (ImportField | null)[];

export const REQUIRED_FIELDS = ['sku', 'name', 'list_price'] as const;

export const IMPORT_FIELDS: ImportField[] = [
  ...REQUIRED_FIELDS,
  'discount_pct',
  'supplier',
  'category',
  'unit',
  'finish',
  'image_urls',
  'specs',
  'training',
];

/** Gives `field` to the column at `columnIndex`, and takes it from the column that had it. */
export function assignField(
  fields: ColumnFields,
  columnIndex: number,
  field: ImportField | null,
): ColumnFields {
  return fields.map((current, index) => {
    if (index === columnIndex) {
      return field;
    }
    return current === field ? null : current;
  });
}
