export { dashboardScreens } from './routes';
export { DashboardScreen } from './screens/DashboardScreen';
