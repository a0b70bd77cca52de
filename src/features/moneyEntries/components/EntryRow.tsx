import Paperclip from 'lucide-react-native/icons/paperclip';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatMoney, formatRelativeDay } from '@/shared/i18n/format';
import { joinCaption } from '@/shared/i18n/joinCaption';
import type { Schemas } from '@/shared/infrastructure/api';
import { useStackNavigation } from '@/shared/navigation';
import { Icon, PendingPill, Pill, Row, Text } from '@/shared/ui';
import {
  CATEGORY_ICONS,
  getCategoryLabel,
  getEntryTitle,
} from '../describeEntry';
import { getCashFlow, isRefund, type MoneyEntry } from '../domain/entries';

type Props = {
  entry: MoneyEntry;
  /** Named in a list that spans projects. */
  project?: Schemas['EntryProjectResponse'];
};

export function EntryRow({ entry, project }: Props) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { id: entryId, kind, projectId, milestoneId } = entry;
  const cashFlow = getCashFlow(entry);
  const isInflow = Number(cashFlow) > 0;
  const captionParts = [
    isRefund(entry) && t('moneyEntries.refund'),
    project?.name ?? (entry.note && getCategoryLabel(entry.category)),
    formatRelativeDay(entry.date),
  ];

  return (
    <Row
      {...CATEGORY_ICONS[entry.category]}
      title={getEntryTitle(entry)}
      caption={joinCaption(captionParts)}
      trailing={
        <>
          <View className="flex-row items-center gap-1.5">
            {entry.receipt && (
              <View role="img" aria-label={t('moneyEntries.hasReceipt')}>
                <Icon icon={Paperclip} color="muted-foreground" size={14} />
              </View>
            )}
            <Text
              weight="semibold"
              color={isInflow ? 'success' : 'foreground'}
              isTabular
            >
              {(isInflow ? '+' : '') + formatMoney(cashFlow)}
            </Text>
          </View>
          {project?.status === 'cancelled' && (
            <Pill label={t('moneyEntries.cancelledProject')} />
          )}
          <PendingPill recordId={entryId} />
        </>
      }
      onPress={() =>
        milestoneId
          ? navigation.navigate('Milestone', { projectId, milestoneId })
          : navigation.navigate('MoneyEntryForm', { kind, projectId, entryId })
      }
    />
  );
}
