export { ContractTab } from './components/ContractTab';
export { MilestoneApprovalCard } from './components/MilestoneApprovalCard';
export { PortalMilestonesTab } from './components/PortalMilestonesTab';
export { prefetchContract, useContract } from './hooks/useContract';
export { contractsScreens } from './routes';
