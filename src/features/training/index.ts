export { trainingScreens } from './routes';
export { OperatorTrainingScreen } from './screens/OperatorTrainingScreen';
