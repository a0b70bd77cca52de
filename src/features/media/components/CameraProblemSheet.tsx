import CameraOff from 'lucide-react-native/icons/camera-off';
import Images from 'lucide-react-native/icons/images';
import Settings from 'lucide-react-native/icons/settings';
import { useTranslation } from 'react-i18next';
import { useDeviceServices } from '@/shared/ports';
import { Button, IconTile, Sheet, Text } from '@/shared/ui';
import type { MediaSource } from '../hooks/useMediaSource';

/** Explains why the camera did not open, and offers the gallery. */
export function CameraProblemSheet({ source }: { source: MediaSource }) {
  const { t } = useTranslation();
  const { mediaPicker } = useDeviceServices();
  const { cameraProblem, dismissCameraProblem, openGallery } = source;
  if (!cameraProblem) {
    return null;
  }

  function openSettings() {
    dismissCameraProblem();
    return mediaPicker.openPermissionSettings();
  }

  return (
    <Sheet
      title={t(`media.camera.${cameraProblem}.title`)}
      leading={<IconTile icon={CameraOff} tone="warning" />}
      onClose={dismissCameraProblem}
    >
      <Text color="muted-foreground" className="mb-1">
        {t(`media.camera.${cameraProblem}.message`)}
      </Text>
      <Button
        icon={Images}
        label={t('media.chooseFromGallery')}
        onPress={openGallery}
      />
      {cameraProblem === 'blocked' && (
        <Button
          icon={Settings}
          variant="secondary"
          label={t('media.camera.openSettings')}
          onPress={openSettings}
        />
      )}
    </Sheet>
  );
}
