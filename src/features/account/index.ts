export { accountScreens } from './routes';
export { SettingsScreen } from './screens/SettingsScreen';
