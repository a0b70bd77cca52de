import type { Company } from '../api';

export function buildCompany(fields: Partial<Company> = {}): Company {
  return {
    id: 'company',
    name: 'Reformas Albiol',
    taxId: 'B12345674',
    address: 'C. de Sueca 31, València',
    phone: '+34963000000',
    iban: 'ES9121000418450200051332',
    terms: '',
    defaultVatPct: '21.00',
    timeZone: 'Europe/Madrid',
    logo: null,
    ...fields,
  };
}
