export { SyncBanner } from './components/SyncBanner';
export { offlineScreens } from './routes';
export const OfflinePrefetch = () => null;
