export { ApplyEstimateSheet } from './components/ApplyEstimateSheet';
export { SaveEstimateSheet } from './components/SaveEstimateSheet';
export { prefetchEstimates } from './hooks/useEstimates';
export { estimatesScreens } from './routes';
