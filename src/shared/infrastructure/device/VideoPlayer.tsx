import { StyleSheet } from 'react-native';
import Video from 'react-native-video';
import type { VideoPlayerProps } from '@/shared/ports';
import { resolveUri } from './filePaths';

export function VideoPlayer({
  uri,
  isPaused,
  accessibilityLabel,
  onError,
}: VideoPlayerProps) {
  return (
    <Video
      controls
      source={{ uri: resolveUri(uri) }}
      paused={isPaused}
      resizeMode="contain"
      ignoreSilentSwitch="ignore"
      accessibilityLabel={accessibilityLabel}
      style={StyleSheet.absoluteFill}
      onError={() => onError()}
    />
  );
}
