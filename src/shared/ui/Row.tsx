import { clsx } from 'clsx';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Card } from './Card';
import { Icon, type IconComponent, IconTile } from './Icon';
import { Text } from './Text';
import type { Tone } from './theme/tones';

export type RowProps = {
  title: string;
  caption?: string;
  icon?: IconComponent;
  tone?: Tone;
  /** Replaces the icon, for a thumbnail or an avatar. */
  leading?: ReactNode;
  /** An amount or a pill. A pressable row defaults to a chevron; null shows nothing. */
  trailing?: ReactNode;
  onPress?: () => unknown;
  isDisabled?: boolean;
};

const ROW_CLASSES = 'min-h-14 flex-row items-center gap-3 px-4 py-3';

export function Row({
  title,
  caption,
  icon,
  tone,
  leading = icon && <IconTile icon={icon} tone={tone} />,
  onPress,
  trailing = onPress && <Icon icon={ChevronRight} color="muted-foreground" />,
  isDisabled,
}: RowProps) {
  const content = (
    <>
      {leading}
      <View className="flex-1">
        <Text variant="label" numberOfLines={2}>
          {title}
        </Text>
        {!!caption && (
          <Text variant="caption" numberOfLines={3}>
            {caption}
          </Text>
        )}
      </View>
      {trailing && <View className="items-end gap-1">{trailing}</View>}
    </>
  );
  return onPress ? (
    <Pressable
      role="button"
      disabled={isDisabled}
      onPress={() => onPress()}
      className={clsx(
        ROW_CLASSES,
        'active:bg-muted',
        isDisabled && 'opacity-40',
      )}
    >
      {content}
    </Pressable>
  ) : (
    <View className={ROW_CLASSES}>{content}</View>
  );
}

/** A card of rows with dividers. For a long list, use `List` with `variant="rows"`. */
export function RowGroup({ children }: PropsWithChildren) {
  return (
    <Card isFlush>
      <View className="-mt-px">
        {Children.map(
          children,
          child =>
            child && <View className="border-t border-border">{child}</View>,
        )}
      </View>
    </Card>
  );
}
