import { clsx } from 'clsx';
import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatTime } from '@/shared/i18n/format';
import { Icon, Text } from '@/shared/ui';
import type { ThreadRow } from '../domain/threadRows';

const STORED = { surface: 'bg-primary', text: 'on-primary' } as const;

const STYLES = {
  received: {
    surface: 'border border-border bg-card',
    text: 'foreground',
    detail: 'muted-foreground',
    icon: null,
  },
  sent: { ...STORED, detail: 'on-primary', icon: Check },
  read: { ...STORED, detail: 'on-primary', icon: CheckCheck },
  pending: {
    surface: 'bg-info-fill',
    text: 'foreground',
    detail: 'info',
    icon: Clock,
  },
  refused: {
    surface: 'bg-destructive-fill',
    text: 'foreground',
    detail: 'destructive',
    icon: CircleAlert,
  },
} as const;

type Props = { row: ThreadRow; isRefused: boolean };

function getStatus({ row, isRefused }: Props): keyof typeof STYLES {
  if (!row.isOwn) {
    return 'received';
  }
  if (row.message.sequence === null) {
    return isRefused ? 'refused' : 'pending';
  }
  return row.isRead ? 'read' : 'sent';
}

export function MessageBubble(props: Props) {
  const { t } = useTranslation();
  const { message, isOwn, shouldShowSender } = props.row;
  const status = getStatus(props);
  const style = STYLES[status];
  const detail =
    status === 'pending' || status === 'refused'
      ? t(`common.sync.${status}`)
      : formatTime(message.sentAt);
  const label = [
    `${isOwn ? t('messages.you') : message.senderName}: ${message.text}`,
    detail,
    (status === 'sent' || status === 'read') && t(`messages.status.${status}`),
  ];

  return (
    <View
      accessible
      role="article"
      aria-label={label.filter(Boolean).join(', ')}
      className={clsx(
        'max-w-[84%] rounded-2xl px-3 py-2',
        isOwn ? 'self-end rounded-br-md' : 'self-start rounded-bl-md',
        style.surface,
      )}
    >
      {shouldShowSender && (
        <Text
          variant="caption"
          weight="semibold"
          color="link"
          numberOfLines={1}
        >
          {message.senderName}
        </Text>
      )}
      <View className="flex-row flex-wrap items-end gap-x-2">
        <Text
          selectable
          testID="message-text"
          variant="label"
          weight="regular"
          color={style.text}
          className="max-w-full"
        >
          {message.text}
        </Text>
        <View className="ml-auto flex-row items-center gap-1">
          <Text variant="small" weight="regular" color={style.detail}>
            {detail}
          </Text>
          {style.icon && (
            <Icon icon={style.icon} color={style.detail} size={14} />
          )}
        </View>
      </View>
    </View>
  );
}
