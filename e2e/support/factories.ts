import { expect } from '@playwright/test';
import { Account, type Schemas } from './Account';
import { API_URL } from './environment';

export function registerContractor() {
  return Account.register({
    role: 'contractor',
    name: 'Vicent Albiol',
    companyName: 'Reformas Albiol',
  });
}

/** Stores the details that sending a budget and requesting a payment need. */
export function completeCompany(contractor: Account) {
  return contractor.put('/company', {
    name: 'Reformas Albiol',
    taxId: 'B12345674',
    address: 'C. de Sueca 31, València',
    phone: '963000000',
    iban: 'ES9121000418450200051332',
    terms: 'Permits are not included.',
    defaultVatPct: '21',
    timeZone: 'Europe/Madrid',
    logoId: null,
  });
}

export function createClient(contractor: Account) {
  const body = { name: 'Elena Soler', phone: '612345678' };
  return contractor.post<Schemas['ClientResponse']>('/clients', body);
}

export async function createProject(
  contractor: Account,
  fields: Partial<Schemas['ProjectRequest']> = {},
) {
  return contractor.post<Schemas['ProjectResponse']>('/projects', {
    clientId: fields.clientId ?? (await createClient(contractor)).id,
    name: 'Ruzafa flat',
    address: 'C. de Cádiz 42',
    startDate: '2027-01-11',
    plannedEndDate: '2027-02-26',
    ...fields,
  });
}

export async function createInviteCode(contractor: Account, projectId: string) {
  const path = `/projects/${projectId}/invites`;
  return (await contractor.post<Schemas['InviteResponse']>(path)).code;
}

export async function registerMember(contractor: Account, projectId: string) {
  const inviteCode = await createInviteCode(contractor, projectId);
  return Account.register({ role: 'client', name: 'Elena Soler', inviteCode });
}

/** A contractor with complete company details, a project, and a client with access to it. */
export async function createSharedProject() {
  const contractor = await registerContractor();
  await completeCompany(contractor);
  const project = await createProject(contractor);
  return {
    contractor,
    project,
    client: await registerMember(contractor, project.id),
  };
}

/** Waits for the latest e-mail to `email` whose subject matches, and returns its code. */
export async function readEmailCode(email: string, subject: RegExp) {
  let code: string | undefined;
  await expect(async () => {
    const response = await fetch(`${API_URL}/dev/outbox`);
    const messages: Record<'to' | 'subject' | 'body', string>[] =
      await response.json();
    code = messages
      .find(message => message.to === email && subject.test(message.subject))
      ?.body.match(/\d{6}/)?.[0];
    expect(code).toBeDefined();
  }).toPass({ timeout: 30_000 });
  return code as string;
}
