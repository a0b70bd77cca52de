export { ApplyEstimateSheet } from './components/ApplyEstimateSheet';
export { SaveEstimateSheet } from './components/SaveEstimateSheet';
export { useEstimates } from './hooks/useEstimates';
export { estimatesScreens } from './routes';
