export { reportsScreens } from './routes';
export const ReportsTab = (_props: { projectId: string }) => null;
