import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/shared/ui';
import type { MoveOffset } from '../domain/lineEdits';

export type Position = { isFirst: boolean; isLast: boolean };

type Props = Position & { name: string; onMove: (offset: MoveOffset) => void };

export function MoveButtons({ name, isFirst, isLast, onMove }: Props) {
  const { t } = useTranslation();
  return (
    <View className="-mr-2 flex-row">
      <IconButton
        icon={ArrowUp}
        label={t('budgets.editor.moveUp', { name })}
        isDisabled={isFirst}
        onPress={() => onMove(-1)}
      />
      <IconButton
        icon={ArrowDown}
        label={t('budgets.editor.moveDown', { name })}
        isDisabled={isLast}
        onPress={() => onMove(1)}
      />
    </View>
  );
}
