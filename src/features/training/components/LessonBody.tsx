import { View } from 'react-native';
import { Text } from '@/shared/ui';
import { type BodyBlock, parseLessonBody } from '../domain/lessonBody';

function Block({ type, text }: BodyBlock) {
  if (type === 'heading') {
    return (
      <Text variant="heading" role="heading" className="mt-2">
        {text}
      </Text>
    );
  }
  return (
    <View className="flex-row gap-3">
      {type === 'listItem' && (
        <View className="ml-1 mt-2 h-1.5 w-1.5 rounded-full bg-link" />
      )}
      <Text selectable variant="label" weight="regular" className="flex-1">
        {text}
      </Text>
    </View>
  );
}

export function LessonBody({ body }: { body: string }) {
  return (
    <View className="gap-3">
      {parseLessonBody(body).map((block, index) => (
        <Block key={index} {...block} />
      ))}
    </View>
  );
}
