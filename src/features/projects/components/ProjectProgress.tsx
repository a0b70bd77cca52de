import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatPercent } from '@/shared/i18n/format';
import { ProgressBar, Text } from '@/shared/ui';

export function ProjectProgress({ percent }: { percent: number }) {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-3">
      <ProgressBar
        percent={percent}
        label={t('projects.progress')}
        className="flex-1"
      />
      <Text variant="caption" isTabular>
        {formatPercent(percent)}
      </Text>
    </View>
  );
}
