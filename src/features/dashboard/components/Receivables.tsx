import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { calculateSharePct } from '@/features/moneyEntries';
import { subtractMoney } from '@/shared/domain/arithmetic';
import { formatMoney } from '@/shared/i18n/format';
import { useStackNavigation } from '@/shared/navigation';
import {
  Avatar,
  Figure,
  ProgressBar,
  Row,
  SectionTitle,
  Text,
} from '@/shared/ui';
import type { Dashboard } from '../api';
import { ExpandableRows } from './ExpandableRows';

/** The unpaid balances of milestones. Renders nothing when no client owes anything. */
export function Receivables({ receivables }: Pick<Dashboard, 'receivables'>) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { unpaidAmount, requestedAmount, projects } = receivables;
  if (projects.length === 0) {
    return null;
  }

  const summary = (
    <View className="gap-2 p-4">
      <Text variant="title">{formatMoney(unpaidAmount)}</Text>
      <ProgressBar
        label={t('dashboard.receivables.requested')}
        percent={calculateSharePct(requestedAmount, unpaidAmount) ?? 0}
        fillClassName="bg-warning-bar"
      />
      <View className="flex-row gap-3">
        <Figure
          label={t('dashboard.receivables.requested')}
          value={formatMoney(requestedAmount)}
          valueColor="warning"
        />
        <Figure
          label={t('dashboard.receivables.notRequested')}
          value={formatMoney(subtractMoney(unpaidAmount, requestedAmount))}
        />
      </View>
    </View>
  );

  return (
    <>
      <SectionTitle title={t('dashboard.receivables.title')} />
      <ExpandableRows
        header={summary}
        items={projects}
        renderRow={({ projectId, ...project }) => (
          <Row
            key={projectId}
            leading={<Avatar name={project.clientName} />}
            title={project.clientName}
            caption={project.projectName}
            trailing={
              <Text weight="semibold" isTabular>
                {formatMoney(project.unpaidAmount)}
              </Text>
            }
            onPress={() =>
              navigation.navigate('ProjectDetail', {
                projectId,
                tab: 'contract',
              })
            }
          />
        )}
      />
    </>
  );
}
