export { moneyEntriesScreens } from './routes';
export const MoneyTab = (_props: { projectId: string }) => null;
