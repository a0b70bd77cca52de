import { randomUUID } from 'node:crypto';
import type { components } from '@/shared/infrastructure/api/schema.generated';
import { API_URL } from './environment';

export type Schemas = components['schemas'];

export const PASSWORD = 'long enough';
const DEMO_PASSWORD = 'plomada-demo';

export function createEmail(): string {
  return `${randomUUID()}@plomada.example`;
}

async function callApi<Result>(
  method: string,
  path: string,
  body?: object,
  token?: string,
): Promise<Result> {
  const response = await fetch(`${API_URL}/api/v1${path}`, {
    method,
    headers: {
      'Content-Type': 'application/json',
      Authorization: `Bearer ${token}`,
    },
    body: body && JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok) {
    throw new Error(`${method} ${path} answered ${response.status}: ${text}`);
  }
  return text && JSON.parse(text);
}

/** A signed-in user who calls the API directly, to arrange a test or to check its result. */
export class Account {
  constructor(readonly session: Schemas['SessionResponse']) {}

  static async register(fields: Partial<Schemas['RegistrationRequest']>) {
    const body = { email: createEmail(), password: PASSWORD, ...fields };
    return new Account(await callApi('POST', '/auth/register', body));
  }

  /** The demo accounts are shared by every test, so use them only to read. */
  static async signInToDemo(role: Schemas['Role']) {
    const body = { email: `${role}@plomada.example`, password: DEMO_PASSWORD };
    return new Account(await callApi('POST', '/auth/login', body));
  }

  get<Result>(path: string) {
    return callApi<Result>('GET', path, undefined, this.session.token);
  }

  post<Result>(path: string, body?: object) {
    return callApi<Result>('POST', path, body, this.session.token);
  }

  put<Result>(path: string, body: object) {
    return callApi<Result>('PUT', path, body, this.session.token);
  }

  delete(path: string) {
    return callApi<void>('DELETE', path, undefined, this.session.token);
  }
}
