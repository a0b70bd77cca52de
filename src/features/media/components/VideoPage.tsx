import VideoOff from 'lucide-react-native/icons/video-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDeviceServices } from '@/shared/ports';
import { Button, Icon, Text } from '@/shared/ui';
import type { Media } from '../types';

export function VideoPage({ media, label }: { media: Media; label: string }) {
  const { t } = useTranslation();
  const { VideoPlayer } = useDeviceServices();
  // Held, because the newly signed URL of each refetch would restart the playback.
  const [uri, setUri] = useState<string | null>(media.url);

  return uri ? (
    <VideoPlayer
      uri={uri}
      isPaused={false}
      accessibilityLabel={label}
      onError={() => setUri(null)}
    />
  ) : (
    <View className="flex-1 items-center justify-center gap-4 px-10">
      <Icon icon={VideoOff} color="on-primary" size={36} />
      <Text color="on-primary" role="alert" className="text-center">
        {t('media.viewer.videoFailed')}
      </Text>
      <Button
        isCompact
        label={t('common.retry')}
        onPress={() => setUri(media.url)}
      />
    </View>
  );
}
