import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import Video from 'lucide-react-native/icons/video';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Icon, type IconComponent, Text } from '@/shared/ui';
import type { MediaSource } from '../hooks/useMediaSource';
import type { MediaKind } from '../types';
import { CameraProblemSheet } from './CameraProblemSheet';

type ButtonProps = { icon: IconComponent; label: string; onPress: () => void };

function SourceButton({ icon, label, onPress }: ButtonProps) {
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className="min-h-[68px] flex-1 items-center justify-center gap-1 rounded-xl border border-border bg-card px-1 py-2 active:opacity-70"
    >
      <Icon icon={icon} color="link" size={22} />
      <Text
        variant="caption"
        weight="semibold"
        color="foreground"
        className="text-center"
      >
        {label}
      </Text>
    </Pressable>
  );
}

type Props = { kind: MediaKind; source: MediaSource };

export function SourceButtons({ kind, source }: Props) {
  const { t } = useTranslation();
  return (
    <View className="flex-row gap-2">
      {kind !== 'video' && (
        <SourceButton
          icon={Camera}
          label={t('media.takePhoto')}
          onPress={() => source.openCamera('photo')}
        />
      )}
      {kind !== 'photo' && (
        <SourceButton
          icon={Video}
          label={t('media.recordVideo')}
          onPress={() => source.openCamera('video')}
        />
      )}
      <SourceButton
        icon={Images}
        label={t('media.gallery')}
        onPress={source.openGallery}
      />
      <CameraProblemSheet source={source} />
    </View>
  );
}
