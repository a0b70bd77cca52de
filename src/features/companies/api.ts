import { api, type Schemas } from '@/shared/infrastructure/api';

export type Company = Schemas['CompanyResponse'];
export type CompanyChanges = Partial<Schemas['CompanyRequest']>;

export function fetchCompany(): Promise<Company> {
  return api.get('/company');
}

export function updateCompany(
  { logo, ...company }: Company,
  changes: CompanyChanges,
): Promise<Company> {
  const body = { ...company, logoId: logo?.id ?? null, ...changes };
  return api.put('/company', { body });
}
