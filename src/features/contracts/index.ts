export { contractsScreens } from './routes';
export const ContractTab = (_props: { projectId: string }) => null;
export const PortalMilestonesTab = (_props: { projectId: string }) => null;
export const MilestoneApprovalCard = (_props: {
  projectId: string;
  milestoneId: string;
}) => null;
