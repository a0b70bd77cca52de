import { useRoute } from '@react-navigation/native';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsOnline } from '@/shared/infrastructure/query';
import { needsUser, useQueueSelector } from '@/shared/infrastructure/queue';
import { useStackNavigation } from '@/shared/navigation';
import { Notice } from '@/shared/ui';

const SLOW_SEND_DELAY_MS = 5000;

/** Whether writes have been waiting for long enough to mention. A usual save shows nothing. */
function useIsSendingSlowly(hasWrites: boolean): boolean {
  const [isSlow, setIsSlow] = useState(false);
  useEffect(() => {
    if (hasWrites) {
      const timer = setTimeout(() => setIsSlow(true), SLOW_SEND_DELAY_MS);
      return () => {
        clearTimeout(timer);
        setIsSlow(false);
      };
    }
  }, [hasWrites]);
  return isSlow;
}

function useSyncNotice() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const count = useQueueSelector(writes => writes.length);
  const failedCount = useQueueSelector(
    writes => writes.filter(needsUser).length,
  );
  const isSendingSlowly = useIsSendingSlowly(isOnline && count > 0);

  if (failedCount > 0) {
    const message = t('offline.banner.failed', { count: failedCount });
    return { message, tone: 'destructive' } as const;
  }
  if (!isOnline) {
    const message =
      count > 0
        ? t('offline.banner.offlineWithWrites', { count })
        : t('offline.banner.offline');
    return { message, tone: 'warning', icon: WifiOff } as const;
  }
  if (isSendingSlowly) {
    const message = t('offline.banner.sending', { count });
    return { message, tone: 'neutral', icon: CloudUpload } as const;
  }
  return null;
}

/** The one line that reports the connection and the queue. It opens the list of pending writes. */
export function SyncBanner() {
  const navigation = useStackNavigation();
  const isListOpen = useRoute().name === 'PendingWrites';
  const notice = useSyncNotice();
  return (
    notice && (
      <View className="px-5 pb-2">
        <Notice
          {...notice}
          onPress={
            isListOpen ? undefined : () => navigation.navigate('PendingWrites')
          }
        />
      </View>
    )
  );
}
