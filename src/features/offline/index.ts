export { offlineScreens } from './routes';
export const SyncBanner = () => null;
export const OfflinePrefetch = () => null;
