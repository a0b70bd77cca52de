import type { Schemas } from '@/shared/infrastructure/api';

type Project = Schemas['ProjectResponse'];

export function buildProject(fields: Partial<Project> = {}): Project {
  return {
    id: 'project',
    name: 'Ruzafa flat',
    address: 'C. de Cádiz 42',
    clientId: 'client',
    clientName: 'Elena Soler',
    status: 'in_progress',
    startDate: '2027-01-11',
    plannedEndDate: '2027-02-26',
    percentComplete: 62,
    createdAt: '2027-01-04T09:00:00Z',
    memberCount: 1,
    budgetTotal: '1210.00',
    income: '0.00',
    expenses: '0.00',
    marginPct: null,
    ...fields,
  };
}
