import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStackNavigation } from '@/shared/navigation';
import { IconButton } from './IconButton';
import { Text } from './Text';

type TabHeaderProps = { title: string; subtitle?: string; action?: ReactNode };

/** The large title of a tab's first screen. */
export function TabHeader({ title, subtitle, action }: TabHeaderProps) {
  return (
    <View className="min-h-[68px] flex-row items-center gap-2 px-5 pb-2 pt-3">
      <View className="flex-1">
        <Text variant="title" role="heading" numberOfLines={1}>
          {title}
        </Text>
        {!!subtitle && (
          <Text variant="caption" numberOfLines={1}>
            {subtitle}
          </Text>
        )}
      </View>
      {action}
    </View>
  );
}

type HeaderProps = TabHeaderProps & {
  /** Shows a cross instead of the back arrow. */
  isModal?: boolean;
  onBack?: () => void;
};

/** The header of a pushed or modal screen. `action` is one `IconButton`. */
export function Header({
  title,
  subtitle,
  action,
  isModal,
  onBack,
}: HeaderProps) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  return (
    <View className="min-h-[60px] flex-row items-center gap-1 px-2 py-2">
      <IconButton
        icon={isModal ? X : ArrowLeft}
        label={t(isModal ? 'common.close' : 'common.back')}
        onPress={onBack ?? navigation.goBack}
      />
      <View className="flex-1 items-center">
        {!!title && (
          <Text
            variant="heading"
            weight="semibold"
            role="heading"
            numberOfLines={1}
          >
            {title}
          </Text>
        )}
        {!!subtitle && (
          <Text variant="caption" numberOfLines={1}>
            {subtitle}
          </Text>
        )}
      </View>
      <View className="min-w-11">{action}</View>
    </View>
  );
}
