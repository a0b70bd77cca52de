export type * from './DeviceServices';
export type * from './files';
export * from './media';
export type * from './notifier';
export type * from './storage';
export { DeviceServicesProvider, useDeviceServices } from './context';
