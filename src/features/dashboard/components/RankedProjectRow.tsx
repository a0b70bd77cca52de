import { View } from 'react-native';
import { formatMarginPercent, formatMoney } from '@/shared/i18n/format';
import type { Schemas } from '@/shared/infrastructure/api';
import { useStackNavigation } from '@/shared/navigation';
import { Pill, Row, Text } from '@/shared/ui';
import { describeNetMargin } from '../describeNetMargin';

type Props = { project: Schemas['RankedProject']; rank: number };

export function RankedProjectRow({ project, rank }: Props) {
  const navigation = useStackNavigation();
  const { projectId, projectName, totals } = project;
  const isLoss = Number(totals.margin) < 0;
  return (
    <Row
      leading={
        <View className="min-h-10 min-w-10 items-center justify-center rounded-xl bg-muted">
          <Text variant="label" color="muted-foreground">
            {rank}
          </Text>
        </View>
      }
      title={projectName}
      caption={describeNetMargin(totals)}
      trailing={
        <>
          <Text
            weight="semibold"
            color={isLoss ? 'destructive' : 'foreground'}
            isTabular
          >
            {formatMoney(totals.margin)}
          </Text>
          <Pill
            label={formatMarginPercent(totals.marginPct)}
            tone={isLoss ? 'destructive' : 'success'}
          />
        </>
      }
      onPress={() =>
        navigation.navigate('ProjectDetail', { projectId, tab: 'money' })
      }
    />
  );
}
