import { clsx } from 'clsx';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { Card, Skeleton } from '@/shared/ui';

type Props = PropsWithChildren<{
  date: ReactNode;
  isFirst: boolean;
  isLast: boolean;
}>;

/** A card beside the date column and its section of the rail. */
export function TimelineRow({ date, isFirst, isLast, children }: Props) {
  return (
    <View className="flex-row">
      <View className="w-9 items-end pt-3">{date}</View>
      <View className="w-7 items-center">
        <View className={clsx('h-5 w-0.5', !isFirst && 'bg-border')} />
        <View className="h-2.5 w-2.5 rounded-full bg-link" />
        {!isLast && <View className="w-0.5 flex-1 bg-border" />}
      </View>
      <View className="flex-1 pb-3">
        <Card isFlush className="gap-2 p-3">
          {children}
        </Card>
      </View>
    </View>
  );
}

export function TimelineSkeleton() {
  return (
    <View>
      {[true, false].map(isFirst => (
        <TimelineRow
          key={String(isFirst)}
          date={<Skeleton className="h-9 w-7" />}
          isFirst={isFirst}
          isLast={!isFirst}
        >
          <Skeleton className="my-1 h-4 w-1/2" />
          <Skeleton className="h-3" />
          <Skeleton className="h-3 w-2/3" />
          <Skeleton className="mt-1 h-32" />
        </TimelineRow>
      ))}
    </View>
  );
}
