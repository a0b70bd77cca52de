import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { ListCell } from './ListCell';
import { type ScrollOptions, useScrollProps } from './useScrollProps';

type Props<Item> = ScrollOptions &
  Pick<
    FlashListProps<Item>,
    'extraData' | 'getItemType' | 'numColumns' | 'onEndReached'
  > & {
    items: Item[];
    renderItem: (item: Item, index: number) => ReactElement;
    /** `cards` are 12 pt apart; `rows` join into one card; `plain` adds nothing. */
    variant?: 'cards' | 'rows' | 'plain';
    header?: ReactNode;
    footer?: ReactNode;
    empty?: ReactElement;
  };

/** A screen's virtualised scrolling body. Cells are recycled, so they hold no state. */
export function List<Item extends { id: string }>({
  items,
  renderItem,
  variant = 'cards',
  header,
  footer,
  empty,
  onRefresh,
  bottomSpace,
  ...listProps
}: Props<Item>) {
  const getCellClasses = (index: number) =>
    clsx(
      variant === 'cards' && 'pb-3',
      variant === 'rows' && [
        'overflow-hidden border-x border-b border-border bg-card',
        index === 0 && 'rounded-t-2xl border-t',
        index === items.length - 1 && 'rounded-b-2xl',
      ],
    );

  return (
    <FlashList
      {...useScrollProps({ onRefresh, bottomSpace })}
      {...listProps}
      data={items}
      CellRendererComponent={ListCell}
      keyExtractor={item => item.id}
      keyboardDismissMode="on-drag"
      // A record added at the top must come into view.
      maintainVisibleContentPosition={{ disabled: true }}
      renderItem={({ item, index }) => (
        <View className={getCellClasses(index)}>{renderItem(item, index)}</View>
      )}
      ListHeaderComponent={
        header ? <View className="gap-3 pb-3">{header}</View> : null
      }
      ListFooterComponent={
        footer ? <View className="gap-3 pt-3">{footer}</View> : null
      }
      ListEmptyComponent={empty}
    />
  );
}
