import Hammer from 'lucide-react-native/icons/hammer';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ProductImage } from '@/features/catalogue';
import { formatDecimal, formatMoney, formatUnit } from '@/shared/i18n/format';
import { Row, Text } from '@/shared/ui';
import type { EditorRow } from '../domain/lines';
import { calculateLineRate } from '../domain/scaling';

type Props = { row: EditorRow; onPressLine: (index: number) => void };

export function EditorRowView({ row, onPressLine }: Props) {
  const { t } = useTranslation();
  if (row.type === 'chapter') {
    return (
      <View className="min-h-11 flex-row items-center gap-2 bg-muted px-4 py-2">
        <Text
          variant="label"
          role="heading"
          numberOfLines={2}
          className="shrink"
        >
          {row.name ?? t('estimates.noChapter')}
        </Text>
        <Text variant="caption">
          {t('estimates.lineCount', { count: row.lineCount })}
        </Text>
      </View>
    );
  }

  const { line, index } = row;
  const isFixed = line.fixedQty !== null;
  const quantity = `${formatDecimal(line.fixedQty ?? line.qtyPerM2 ?? 0)} ${formatUnit(line.unit)}`;
  const calculation = `${quantity} × ${formatMoney(line.unitPrice)}`;
  return (
    <Row
      icon={Hammer}
      tone="neutral"
      leading={
        line.product ? (
          <ProductImage
            url={line.product.imageUrl}
            className="h-10 w-10 rounded-xl"
          />
        ) : undefined
      }
      title={line.description}
      caption={[calculation, line.supplierName].filter(Boolean).join('\n')}
      trailing={
        <View className="items-end">
          <Text variant="label" isTabular>
            {formatMoney(calculateLineRate(line))}
          </Text>
          <Text variant="caption" color={isFixed ? undefined : 'link'}>
            {t(isFixed ? 'estimates.editor.fixed' : 'estimates.editor.perM2')}
          </Text>
        </View>
      }
      onPress={() => onPressLine(index)}
    />
  );
}
