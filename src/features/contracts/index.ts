export { ContractTab } from './components/ContractTab';
export { MilestoneApprovalCard } from './components/MilestoneApprovalCard';
export { MilestoneHistory } from './components/MilestoneHistory';
export { PaymentRow } from './components/PaymentRow';
export { PortalMilestonesTab } from './components/PortalMilestonesTab';
export { MilestonePill } from './components/StatusPills';
export { prefetchContract, useContract } from './hooks/useContract';
export { contractsScreens } from './routes';
