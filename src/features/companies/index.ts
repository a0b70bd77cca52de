export { CompanyDetailsSheet } from './components/CompanyDetailsSheet';
export { formatIban, listMissingDetails } from './domain/companyDetails';
export { prefetchCompany, useCompany } from './hooks/useCompany';
export { companiesScreens } from './routes';
