import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { QueryState } from '@/shared/infrastructure/query';
import { QueryView } from './QueryView';
import { RowGroup } from './Row';
import { SearchField } from './SearchField';
import { Sheet } from './Sheet';
import { Text } from './Text';

const MAX_SHOWN_COUNT = 30;
const MIN_SEARCHABLE_COUNT = 7;

type Props<Item> = {
  title: string;
  query: QueryState<Item[]>;
  searchPlaceholder: string;
  emptyMessage: string;
  searchItems: (items: Item[], text: string) => Item[];
  /** Returns a keyed `Row`. */
  renderRow: (item: Item) => ReactElement;
  /** Above the list, such as a button that creates an item. */
  action?: ReactNode;
  onClose: () => void;
};

/** Picks one record. A long list gets a search field and shows its first matches. */
export function PickerSheet<Item>({
  title,
  query,
  searchPlaceholder,
  emptyMessage,
  searchItems,
  renderRow,
  action,
  onClose,
}: Props<Item>) {
  const { t } = useTranslation();
  const [text, setText] = useState('');

  function renderItems(items: Item[]) {
    const matches = searchItems(items, text);
    return (
      <>
        {items.length >= MIN_SEARCHABLE_COUNT && (
          <SearchField
            value={text}
            onChange={setText}
            placeholder={searchPlaceholder}
          />
        )}
        {matches.length > 0 ? (
          <RowGroup>
            {matches.slice(0, MAX_SHOWN_COUNT).map(renderRow)}
          </RowGroup>
        ) : (
          <Text color="muted-foreground" className="py-4 text-center">
            {items.length === 0 ? emptyMessage : t('common.noResults.title')}
          </Text>
        )}
        {matches.length > MAX_SHOWN_COUNT && (
          <Text variant="caption" className="text-center">
            {t('common.searchForMore')}
          </Text>
        )}
      </>
    );
  }

  return (
    <Sheet title={title} onClose={onClose}>
      {action}
      <QueryView query={query} isInline>
        {renderItems}
      </QueryView>
    </Sheet>
  );
}
