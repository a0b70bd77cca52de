export type { Company } from './api';
export { CompanyDetailsSheet } from './components/CompanyDetailsSheet';
export {
  type CompanyDetail,
  formatIban,
  listMissingDetails,
} from './domain/companyDetails';
export { prefetchCompany, useCompany } from './hooks/useCompany';
export { companiesScreens } from './routes';
