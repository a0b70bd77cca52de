import { matchesSearch } from '@/shared/domain/textSearch';
import type { Client } from './api';

/** Returns the matching clients in alphabetical order. */
export function searchClients(clients: Client[], query: string): Client[] {
  return clients
    .filter(({ name, phone, email }) =>
      matchesSearch(query, [name, phone, email]),
    )
    .sort((a, b) => a.name.localeCompare(b.name));
}
