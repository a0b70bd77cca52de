export { companiesScreens } from './routes';
