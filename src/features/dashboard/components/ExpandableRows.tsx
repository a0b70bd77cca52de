import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, RowGroup } from '@/shared/ui';

const COLLAPSED_ROW_COUNT = 4;

type Props<Item> = {
  items: Item[];
  /** Returns a keyed `Row`. */
  renderRow: (item: Item) => ReactElement;
  header?: ReactNode;
};

/** A card with the first rows, and a button that shows the rest. */
export function ExpandableRows<Item>({
  items,
  renderRow,
  header,
}: Props<Item>) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const shownItems = isExpanded ? items : items.slice(0, COLLAPSED_ROW_COUNT);
  return (
    <RowGroup>
      {header}
      {shownItems.map(renderRow)}
      {items.length > COLLAPSED_ROW_COUNT && (
        <Button
          variant="link"
          label={
            isExpanded
              ? t('dashboard.showFewer')
              : t('dashboard.showAll', { total: items.length })
          }
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </RowGroup>
  );
}
