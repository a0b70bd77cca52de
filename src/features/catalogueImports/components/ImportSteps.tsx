import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/shared/ui';

const STEPS = ['file', 'columns', 'review', 'import'] as const;

export function ImportSteps({ step }: { step: (typeof STEPS)[number] }) {
  const { t } = useTranslation();
  const currentIndex = STEPS.indexOf(step);
  return (
    <View className="mb-1 flex-row gap-1.5">
      {STEPS.map((name, index) => (
        <View key={name} className="flex-1 gap-1.5">
          <View
            className={clsx(
              'h-1 rounded-full',
              index <= currentIndex ? 'bg-primary' : 'bg-border',
            )}
          />
          <Text
            variant="small"
            numberOfLines={1}
            color={name === step ? 'link' : 'muted-foreground'}
          >
            {t(`catalogueImports.steps.${name}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}
