import type { Project } from '@/features/projects';
import { i18n } from '@/shared/i18n';
import { formatPercent } from '@/shared/i18n/format';

/** `Elena Soler · In progress · 62%` */
export function describeProject(
  otherPartyName: string,
  { status, percentComplete }: Pick<Project, 'status' | 'percentComplete'>,
): string {
  const parts = [otherPartyName, i18n.t(`projects.status.${status}`)];
  if (status === 'in_progress') {
    parts.push(formatPercent(percentComplete));
  }
  return parts.join(' · ');
}
