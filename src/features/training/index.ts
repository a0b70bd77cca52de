export { trainingScreens } from './routes';
export const OperatorTrainingScreen = () => null;
