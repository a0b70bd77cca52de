export { estimatesScreens } from './routes';
