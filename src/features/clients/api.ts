import {
  api,
  buildPath,
  fetchAllPages,
  type Schemas,
} from '@/shared/infrastructure/api';
import type { QueuedResource } from '@/shared/infrastructure/queue';

export type Client = Schemas['ClientResponse'];

export function fetchClients(): Promise<Client[]> {
  return fetchAllPages(query => api.get('/clients', { query }));
}

export const clientResource: QueuedResource<Client, Schemas['ClientRequest']> =
  {
    topic: 'clients',
    toBody: ({ name, phone, email }) => ({ name, phone, email }),
    getTarget: (client, operation) => ({
      path:
        operation === 'create'
          ? buildPath('/clients')
          : buildPath('/clients/{client_id}', { client_id: client.id }),
    }),
    getLabel: client => client.name,
  };
