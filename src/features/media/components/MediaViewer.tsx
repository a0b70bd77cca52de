import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import { clsx } from 'clsx';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, StatusBar, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, type IconComponent, Text, ThemeRoot } from '@/shared/ui';
import type { Size } from '../hooks/useZoom';
import type { Media } from '../types';
import { MediaPager } from './MediaPager';

type ButtonProps = {
  icon: IconComponent;
  label: string;
  isDisabled?: boolean;
  onPress: () => void;
};

function ViewerButton({ icon, label, isDisabled, onPress }: ButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      className={clsx(
        'h-11 w-11 items-center justify-center rounded-full bg-on-primary/15 active:opacity-60',
        isDisabled && 'opacity-30',
      )}
    >
      <Icon icon={icon} color="on-primary" size={22} />
    </Pressable>
  );
}

type Props = {
  items: Media[];
  initialIndex?: number;
  title?: string;
  /** Shown below the picture. */
  caption?: string;
  onClose: () => void;
};

/** A full-screen viewer that is open while it is mounted. */
export function MediaViewer({
  items,
  initialIndex = 0,
  title,
  caption,
  onClose,
}: Props) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [index, setIndex] = useState(initialIndex);
  const [viewport, setViewport] = useState<Size>();
  const count = items.length;

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title ?? t('media.viewer.title')}
      onRequestClose={onClose}
    >
      <StatusBar barStyle="light-content" />
      <ThemeRoot>
        <View
          className="flex-1 bg-scrim"
          style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
        >
          <View className="flex-row items-center gap-3 p-3">
            <ViewerButton
              icon={X}
              label={t('common.close')}
              onPress={onClose}
            />
            <Text
              variant="label"
              color="on-primary"
              numberOfLines={1}
              className="mr-14 flex-1 text-center"
            >
              {title}
            </Text>
          </View>
          <View
            testID="media-viewport"
            className="flex-1 overflow-hidden"
            onLayout={({ nativeEvent: { layout } }) =>
              setViewport({ width: layout.width, height: layout.height })
            }
          >
            {viewport && (
              <MediaPager
                {...{ items, index, viewport }}
                onIndexChange={setIndex}
              />
            )}
          </View>
          {!!caption && (
            <Text color="on-primary" numberOfLines={3} className="px-5 py-3">
              {caption}
            </Text>
          )}
          {count > 1 && (
            <View className="flex-row items-center justify-between p-3">
              <ViewerButton
                icon={ChevronLeft}
                label={t('media.viewer.previous')}
                isDisabled={index === 0}
                onPress={() => setIndex(index - 1)}
              />
              <Text weight="medium" color="on-primary" isTabular>
                {t('media.viewer.position', { number: index + 1, count })}
              </Text>
              <ViewerButton
                icon={ChevronRight}
                label={t('media.viewer.next')}
                isDisabled={index === count - 1}
                onPress={() => setIndex(index + 1)}
              />
            </View>
          )}
        </View>
      </ThemeRoot>
    </Modal>
  );
}
