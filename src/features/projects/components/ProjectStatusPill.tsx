import { useTranslation } from 'react-i18next';
import { Pill, type Tone } from '@/shared/ui';
import type { ProjectStatus } from '../api';

const STATUS_TONES: Record<ProjectStatus, Tone> = {
  draft: 'neutral',
  quoted: 'warning',
  in_progress: 'info',
  finished: 'success',
  cancelled: 'destructive',
};

export function ProjectStatusPill({ status }: { status: ProjectStatus }) {
  const { t } = useTranslation();
  return (
    <Pill label={t(`projects.status.${status}`)} tone={STATUS_TONES[status]} />
  );
}
