import { createRequiredContext } from '@/shared/createRequiredContext';
import type { DeviceServices } from './DeviceServices';

export const [DeviceServicesProvider, useDeviceServices] =
  createRequiredContext<DeviceServices>('DeviceServices');
