export { useInviteLinks } from './hooks/useInviteLinks';
export { authScreens } from './routes';
export { SignInScreen } from './screens/SignInScreen';
