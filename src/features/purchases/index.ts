export { purchasesScreens } from './routes';
