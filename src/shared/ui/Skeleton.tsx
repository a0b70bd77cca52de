import { clsx } from 'clsx';
import { type PropsWithChildren, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { Card } from './Card';
import { RowGroup } from './Row';

/** A grey block, sized by `className`. */
export function Skeleton({ className }: { className: string }) {
  return <View className={clsx('rounded-lg bg-border', className)} />;
}

/** Pulses its blocks, unless the phone asks for reduced motion, and announces them as loading. */
export function SkeletonGroup({ children }: PropsWithChildren) {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  const style = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.55, { duration: 800 }), -1, true));
  }, [opacity]);

  return (
    <Animated.View style={style}>
      <View
        accessible
        role="progressbar"
        aria-label={t('common.loading')}
        testID="skeleton"
        className="gap-3"
      >
        {children}
      </View>
    </Animated.View>
  );
}

export function RowsSkeleton({ count = 5 }: { count?: number }) {
  return (
    <RowGroup>
      {Array.from({ length: count }, (_, index) => (
        <View key={index} className="flex-row items-center gap-3 px-4 py-3">
          <Skeleton className="h-10 w-10" />
          <View className="flex-1 gap-2">
            <Skeleton className="h-3.5 w-3/5" />
            <Skeleton className="h-3 w-2/5" />
          </View>
        </View>
      ))}
    </RowGroup>
  );
}

export function CardsSkeleton({ count = 3 }: { count?: number }) {
  return Array.from({ length: count }, (_, index) => (
    <Card key={index}>
      <Skeleton className="h-4 w-1/2" />
      <Skeleton className="h-3 w-3/4" />
      <Skeleton className="h-14" />
    </Card>
  ));
}
