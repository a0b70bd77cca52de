import { isThisYear } from 'date-fns/isThisYear';
import { parseISO } from 'date-fns/parseISO';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { describeRefusal, MediaGrid, UploadStatus } from '@/features/media';
import {
  formatDatePattern,
  formatFullDate,
  formatTime,
} from '@/shared/i18n/format';
import { usePendingWrite } from '@/shared/infrastructure/queue';
import { IconButton, Notice, PendingPill, Text } from '@/shared/ui';
import { describeProgress, type Report } from '../api';
import { TimelineRow } from './TimelineRow';

/** The date column has a fixed width, so its text grows less than the rest. */
const DATE_MAX_FONT_SCALE = 1.2;

function DateColumn({ timestamp }: { timestamp: string }) {
  const patterns = isThisYear(parseISO(timestamp)) ? ['MMM'] : ['MMM', 'yyyy'];
  return (
    <View className="items-end">
      <Text variant="heading" maxFontSizeMultiplier={DATE_MAX_FONT_SCALE}>
        {formatDatePattern(timestamp, 'd')}
      </Text>
      {patterns.map(pattern => (
        <Text
          key={pattern}
          variant="overline"
          maxFontSizeMultiplier={DATE_MAX_FONT_SCALE}
        >
          {formatDatePattern(timestamp, pattern)}
        </Text>
      ))}
    </View>
  );
}

type Props = {
  report: Report;
  isFirst: boolean;
  isLast: boolean;
  onOpenMedia: (index: number) => void;
  /** Absent for a client, who only reads. */
  onOpenActions?: () => void;
};

export function ReportEntry({
  report,
  onOpenMedia,
  onOpenActions,
  ...position
}: Props) {
  const { t } = useTranslation();
  const write = usePendingWrite(report.id);
  const refusalMessage = write && describeRefusal(write);
  return (
    <TimelineRow
      date={<DateColumn timestamp={report.publishedAt} />}
      {...position}
    >
      <View className="min-h-6 flex-row items-center">
        <View className="flex-1 flex-row flex-wrap items-center justify-between gap-1">
          <Text variant="label">{describeProgress(report)}</Text>
          {write ? (
            <PendingPill recordId={report.id} />
          ) : (
            <Text variant="caption" isTabular>
              {formatTime(report.publishedAt)}
            </Text>
          )}
        </View>
        {onOpenActions && (
          <IconButton
            icon={Ellipsis}
            variant="subtle"
            label={t('reports.actions', {
              date: formatFullDate(report.publishedAt),
            })}
            onPress={onOpenActions}
            className="-my-2.5 -mr-3"
          />
        )}
      </View>
      {!!report.text && <Text selectable>{report.text}</Text>}
      <MediaGrid items={report.media} onPress={onOpenMedia} />
      {write && <UploadStatus write={write} />}
      {!!refusalMessage && (
        <Notice
          tone="destructive"
          message={refusalMessage}
          onPress={onOpenActions}
        />
      )}
    </TimelineRow>
  );
}
