import Ruler from 'lucide-react-native/icons/ruler';
import { useTranslation } from 'react-i18next';
import { Pill, Row } from '@/shared/ui';
import type { Estimate } from '../api';

type Props = { estimate: Estimate; onPress: () => void };

export function EstimateRow({ estimate, onPress }: Props) {
  const { t } = useTranslation();
  return (
    <Row
      icon={Ruler}
      title={estimate.name}
      caption={t('estimates.lineCount', { count: estimate.lines.length })}
      trailing={
        estimate.isExample ? (
          <Pill label={t('estimates.example')} tone="warning" />
        ) : undefined
      }
      isDisabled={estimate.lines.length === 0}
      onPress={onPress}
    />
  );
}
