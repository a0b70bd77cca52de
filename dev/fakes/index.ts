import type { DeviceServices } from '@/shared/ports';
import { clipboard } from './clipboard';
import { DatePicker } from './DatePicker';
import { documentPicker } from './documentPicker';
import { fileSystem } from './fileSystem';
import { keyValueStore } from './keyValueStore';
import { mediaPicker } from './mediaPicker';
import { network } from './network';
import { notifier } from './notifier';
import { shareSheet } from './shareSheet';
import { tokenStore } from './tokenStore';
import { VideoPlayer } from './VideoPlayer';

export const fakeDeviceServices: DeviceServices = {
  keyValueStore,
  tokenStore,
  network,
  clipboard,
  shareSheet,
  fileSystem,
  documentPicker,
  mediaPicker,
  notifier,
  DatePicker,
  VideoPlayer,
};
