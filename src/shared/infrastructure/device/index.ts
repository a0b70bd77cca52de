import { Platform } from 'react-native';
import type { DeviceServices } from '@/shared/ports';
import { AndroidDatePicker } from './AndroidDatePicker';
import { clipboard } from './clipboard';
import { documentPicker } from './documentPicker';
import { fileSystem } from './fileSystem';
import { IosDatePicker } from './IosDatePicker';
import { keyValueStore } from './keyValueStore';
import { mediaPicker } from './mediaPicker';
import { createNetworkMonitor } from './networkMonitor';
import { notifier } from './notifier';
import { shareSheet } from './shareSheet';
import { tokenStore } from './tokenStore';
import { VideoPlayer } from './VideoPlayer';

export { getApiUrl } from './config';
export { registerBackgroundNotificationHandler } from './notifier';

export function createDeviceServices(): DeviceServices {
  return {
    keyValueStore,
    tokenStore,
    network: createNetworkMonitor(),
    clipboard,
    shareSheet,
    fileSystem,
    documentPicker,
    mediaPicker,
    notifier,
    DatePicker: Platform.OS === 'ios' ? IosDatePicker : AndroidDatePicker,
    VideoPlayer,
  };
}
