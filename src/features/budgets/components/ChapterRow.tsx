import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Pencil from 'lucide-react-native/icons/pencil';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { formatMoney } from '@/shared/i18n/format';
import { Icon, IconButton, Text } from '@/shared/ui';
import type { MoveOffset } from '../domain/lineEdits';
import { describeLineCount } from '../labels';
import { MoveButtons, type Position } from './MoveButtons';

export type ChapterActions = {
  onMove: (name: string | null, offset: MoveOffset) => void;
  onRename: (name: string | null) => void;
};

type Props = Position & {
  name: string | null;
  lineCount: number;
  subtotal: string;
  isExpanded: boolean;
  onSetExpanded: (name: string | null, isExpanded: boolean) => void;
  /** Replace the subtotal while the user reorders. */
  actions?: ChapterActions;
};

export const ChapterRow = memo(function ChapterRow({
  name,
  lineCount,
  subtotal,
  isExpanded,
  onSetExpanded,
  actions,
  ...position
}: Props) {
  const { t } = useTranslation();
  const title = name ?? t('budgets.noChapter');
  return (
    <View className="flex-row items-center bg-muted/70 px-4">
      <Pressable
        role="button"
        aria-expanded={isExpanded}
        onPress={() => onSetExpanded(name, !isExpanded)}
        className="min-h-[46px] flex-1 flex-row items-center gap-2 py-2 active:opacity-60"
      >
        <Icon icon={isExpanded ? ChevronDown : ChevronRight} size={18} />
        <View className="flex-1 flex-row flex-wrap items-baseline gap-x-2">
          <Text variant="label" numberOfLines={2} className="shrink">
            {title}
          </Text>
          {!actions && (
            <Text variant="caption">{describeLineCount(lineCount)}</Text>
          )}
        </View>
        {!actions && (
          <Text variant="label" isTabular>
            {formatMoney(subtotal)}
          </Text>
        )}
      </Pressable>
      {actions && (
        <>
          <IconButton
            icon={Pencil}
            variant="subtle"
            label={t('budgets.editor.rename', { name: title })}
            onPress={() => actions.onRename(name)}
          />
          <MoveButtons
            {...position}
            name={title}
            onMove={offset => actions.onMove(name, offset)}
          />
        </>
      )}
    </View>
  );
});
