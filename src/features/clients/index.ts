export type { Client } from './api';
export { ClientFormSheet } from './components/ClientFormSheet';
export { ClientPickerSheet } from './components/ClientPickerSheet';
export { prefetchClients, useClients } from './hooks/useClients';
export { ClientsScreen } from './screens/ClientsScreen';
