import Hammer from 'lucide-react-native/icons/hammer';
import Minus from 'lucide-react-native/icons/minus';
import { memo, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { ProductImage } from '@/features/catalogue';
import { formatMoney } from '@/shared/i18n/format';
import { IconTile, Text } from '@/shared/ui';
import { findMovedPrice, type MoveOffset } from '../domain/lineEdits';
import { getLineAmounts } from '../domain/totals';
import type { BudgetLine, PublicLine } from '../domain/types';
import { describeLinePrice } from '../labels';
import { MoveButtons, type Position } from './MoveButtons';

type LineRowProps = PropsWithChildren<{
  line: PublicLine;
  leading?: ReactNode;
  /** Replaces the net amount. */
  trailing?: ReactNode;
  maxTitleLines?: number;
}>;

/** What both roles see of a line. `children` are further captions. */
export function LineRow({
  line,
  leading,
  trailing,
  maxTitleLines,
  children,
}: LineRowProps) {
  return (
    <View className="min-h-14 flex-row items-center gap-3 px-4 py-3">
      {leading}
      <View className="flex-1">
        <Text variant="label" numberOfLines={maxTitleLines}>
          {line.description}
        </Text>
        <Text variant="caption">{describeLinePrice(line)}</Text>
        {children}
      </View>
      {trailing ?? (
        <Text variant="label" isTabular>
          {formatMoney(getLineAmounts(line).net)}
        </Text>
      )}
    </View>
  );
}

export function LineThumbnail({ line }: { line: BudgetLine }) {
  if (Number(line.qty) < 0) {
    return <IconTile icon={Minus} tone="destructive" />;
  }
  return line.productId === null ? (
    <IconTile icon={Hammer} tone="neutral" />
  ) : (
    <ProductImage
      url={line.product?.imageUrl}
      className="h-10 w-10 rounded-xl"
    />
  );
}

type ContractorLineRowProps = Position & {
  line: BudgetLine;
  /** Set on a draft. */
  onEdit?: (line: BudgetLine) => void;
  /** Set while the user reorders. */
  onMove?: (lineId: string, offset: MoveOffset) => void;
};

export const ContractorLineRow = memo(function ContractorLineRow({
  line,
  onEdit,
  onMove,
  ...position
}: ContractorLineRowProps) {
  const { t } = useTranslation();
  const movedPrice = onEdit && findMovedPrice(line);
  const row = (
    <LineRow
      line={line}
      leading={<LineThumbnail line={line} />}
      maxTitleLines={onEdit && 2}
      trailing={
        onMove && (
          <MoveButtons
            {...position}
            name={line.description}
            onMove={offset => onMove(line.id, offset)}
          />
        )
      }
    >
      {!!line.supplierName && (
        <Text variant="caption" numberOfLines={1}>
          {line.supplierName}
        </Text>
      )}
      {!!movedPrice && (
        <Text variant="caption" weight="medium" color="warning">
          {t('budgets.movedPrices.line', { price: formatMoney(movedPrice) })}
        </Text>
      )}
    </LineRow>
  );
  return onEdit && !onMove ? (
    <Pressable
      role="button"
      onPress={() => onEdit(line)}
      className="active:bg-muted"
    >
      {row}
    </Pressable>
  ) : (
    row
  );
});
