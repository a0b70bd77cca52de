export { OfflinePrefetch } from './components/OfflinePrefetch';
export { SyncBanner } from './components/SyncBanner';
export { offlineScreens } from './routes';
