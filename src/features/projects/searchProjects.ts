import { matchesSearch } from '@/shared/domain/textSearch';
import type { Project, ProjectStatus } from './api';

/** Work in hand first. */
export const STATUS_ORDER: ProjectStatus[] = [
  'in_progress',
  'quoted',
  'draft',
  'finished',
  'cancelled',
];

export function isProjectOpen({ status }: { status: ProjectStatus }): boolean {
  return status !== 'finished' && status !== 'cancelled';
}

/** Returns the matching projects, by status and then newest first. */
export function searchProjects(projects: Project[], query: string): Project[] {
  return projects
    .filter(({ name, clientName, address }) =>
      matchesSearch(query, [name, clientName, address]),
    )
    .sort(
      (a, b) =>
        STATUS_ORDER.indexOf(a.status) - STATUS_ORDER.indexOf(b.status) ||
        Date.parse(b.createdAt) - Date.parse(a.createdAt),
    );
}
