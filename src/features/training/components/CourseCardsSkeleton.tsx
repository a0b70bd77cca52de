import { View } from 'react-native';
import { Card, Skeleton } from '@/shared/ui';

export function CourseCardsSkeleton({ count }: { count: number }) {
  return Array.from({ length: count }, (_, index) => (
    <Card key={index} isFlush>
      <View className="h-28 bg-border" />
      <View className="gap-3 p-4">
        <Skeleton className="h-4 w-3/5" />
        <Skeleton className="h-3" />
        <Skeleton className="h-3 w-2/3" />
      </View>
    </Card>
  ));
}
