export { prefetchReports } from './api';
export { ReportsTab } from './components/ReportsTab';
export { reportsScreens } from './routes';
