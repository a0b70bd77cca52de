export { projectDetailScreens } from './routes';
