import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatDate, formatMoney, formatTime } from '@/shared/i18n/format';
import { joinCaption } from '@/shared/i18n/joinCaption';
import { Card, SectionTitle, Text } from '@/shared/ui';
import type { Milestone } from '../api';

type MilestoneEvent = Milestone['events'][number];

const DOT_COLORS: Partial<Record<MilestoneEvent['action'], string>> = {
  confirm_debit: 'bg-success-bar',
  record_payment: 'bg-success-bar',
  dispute: 'bg-destructive',
  fail_debit: 'bg-destructive',
  return_debit: 'bg-destructive',
  reverse_payment: 'bg-destructive',
};

function HistoryItem({
  event,
  isLast,
}: {
  event: MilestoneEvent;
  isLast: boolean;
}) {
  const { t } = useTranslation();
  const time = `${formatDate(event.createdAt)}, ${formatTime(event.createdAt)}`;
  return (
    <View className="flex-row gap-3">
      <View className="items-center gap-1.5 pt-1.5">
        <View
          className={clsx(
            'h-2.5 w-2.5 rounded-full',
            DOT_COLORS[event.action] ?? 'bg-primary',
          )}
        />
        {!isLast && <View className="w-px flex-1 bg-border" />}
      </View>
      <View className={clsx('flex-1', !isLast && 'pb-4')}>
        <View className="flex-row gap-2">
          <Text weight="semibold" className="flex-1">
            {t(`contracts.events.${event.action}`)}
          </Text>
          <Text color="muted-foreground" isTabular>
            {formatMoney(event.amount)}
          </Text>
        </View>
        <Text variant="caption">{joinCaption([event.actorName, time])}</Text>
        {!!event.reason && <Text className="mt-1">{event.reason}</Text>}
      </View>
    </View>
  );
}

/** Newest first. */
export function MilestoneHistory({
  milestone,
}: {
  milestone: Pick<Milestone, 'events'>;
}) {
  const { t } = useTranslation();
  const events = [...milestone.events].reverse();
  return (
    <>
      <SectionTitle title={t('contracts.history')} />
      <Card>
        <View>
          {events.length === 0 && (
            <Text color="muted-foreground">{t('contracts.noHistory')}</Text>
          )}
          {events.map((event, index) => (
            <HistoryItem
              key={index}
              event={event}
              isLast={index === events.length - 1}
            />
          ))}
        </View>
      </Card>
    </>
  );
}
