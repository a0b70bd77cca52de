import { isThisYear } from 'date-fns/isThisYear';
import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  formatDatePattern,
  formatFullDate,
  formatRelativeDay,
} from '@/shared/i18n/format';
import { usePendingWrite } from '@/shared/infrastructure/queue';
import { Text } from '@/shared/ui';
import type { ThreadRow } from '../domain/threadRows';
import { MessageBubble } from './MessageBubble';
import { RefusalActions } from './RefusalActions';

function formatDay(timestamp: string): string {
  if (isToday(timestamp) || isYesterday(timestamp)) {
    return formatRelativeDay(timestamp);
  }
  return isThisYear(timestamp)
    ? formatDatePattern(timestamp, 'EEEE d MMM')
    : formatFullDate(timestamp);
}

function DaySeparator({ timestamp }: { timestamp: string }) {
  return (
    <View className="flex-row items-center gap-3 pb-3 pt-1.5">
      <View className="h-px flex-1 bg-border" />
      <Text variant="overline" role="heading">
        {formatDay(timestamp)}
      </Text>
      <View className="h-px flex-1 bg-border" />
    </View>
  );
}

export function MessageRow({ row }: { row: ThreadRow }) {
  const { t } = useTranslation();
  const write = usePendingWrite(row.message.id);
  const isRefused = write?.state === 'refused';
  return (
    <View className={row.isFirstOfGroup ? 'pt-2.5' : 'pt-1'}>
      {row.isFirstOfDay && <DaySeparator timestamp={row.message.sentAt} />}
      <MessageBubble row={row} isRefused={isRefused} />
      {isRefused && <RefusalActions write={write} />}
      {row.readerNames.length > 0 && (
        <Text variant="caption" className="pt-1 text-right">
          {t('messages.readBy', { names: row.readerNames.join(', ') })}
        </Text>
      )}
    </View>
  );
}
