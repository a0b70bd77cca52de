import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, type ButtonProps } from './Button';
import { Card } from './Card';
import { type IconComponent, IconTile } from './Icon';
import { Text } from './Text';
import type { Tone } from './theme/tones';

type Props = {
  icon: IconComponent;
  title: string;
  message: string;
  tone?: Tone;
  action?: ButtonProps;
};

export function EmptyState({ icon, title, message, tone, action }: Props) {
  return (
    <Card isFlush className="gap-4 px-5 pb-6 pt-7">
      <View className="items-center gap-2">
        <IconTile icon={icon} tone={tone} isLarge />
        <Text variant="heading" role="heading" className="mt-2 text-center">
          {title}
        </Text>
        <Text color="muted-foreground" className="text-center">
          {message}
        </Text>
      </View>
      {action && <Button {...action} />}
    </Card>
  );
}

export function NoResults({ action }: Pick<Props, 'action'>) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={SearchX}
      tone="neutral"
      title={t('common.noResults.title')}
      message={t('common.noResults.message')}
      action={action}
    />
  );
}
