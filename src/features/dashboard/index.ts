export { dashboardScreens } from './routes';
export const DashboardScreen = () => null;
