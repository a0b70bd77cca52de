export { MyProjectsScreen } from './screens/MyProjectsScreen';
export { usePortalProjects } from './usePortalProjects';
