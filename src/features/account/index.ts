export { accountScreens } from './routes';
export const SettingsScreen = () => null;
