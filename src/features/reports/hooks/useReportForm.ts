import { useState } from 'react';
import { v4 as createUuid } from 'uuid';
import { z } from 'zod';
import { type FormMedia, usePrepareMedia } from '@/features/media';
import { isProjectOpen, type Project } from '@/features/projects';
import {
  createTextSchema,
  LONG_TEXT_MAX_LENGTH,
  useZodForm,
} from '@/shared/forms';
import { i18n } from '@/shared/i18n';
import { ApiError } from '@/shared/infrastructure/api';
import {
  useQueuedWrites,
  useRecordWriter,
  useWriteQueue,
} from '@/shared/infrastructure/queue';
import { type Report, reportResource } from '../api';
import { isEditable } from './useReports';

export const MAX_MEDIA_COUNT = 10;

const reportSchema = z
  .object({
    projectId: z
      .string()
      .min(1, { error: () => i18n.t('reports.form.projectRequired') }),
    text: createTextSchema(LONG_TEXT_MAX_LENGTH),
    percentComplete: z
      .string()
      .trim()
      .regex(/^(100|\d{1,2})$/, {
        error: () => i18n.t('reports.form.percentInvalid'),
      })
      .transform(Number),
    media: z.array(z.custom<FormMedia>()),
  })
  .refine(values => values.text !== '' || values.media.length > 0, {
    path: ['text'],
    error: () => i18n.t('reports.form.contentRequired'),
  });

type Options = {
  projectId?: string;
  /** The queued report to edit. Without it, the form creates one. */
  reportId?: string;
  projects: Project[];
  onQueued: (report: Report) => void;
};

/** A report notifies the client, so a project is preselected only if no other is open. */
function getOnlyOpenProjectId(projects: Project[]): string {
  const [project, otherProject] = projects.filter(isProjectOpen);
  return project && !otherProject ? project.id : '';
}

export function useReportForm({
  projects,
  projectId = getOnlyOpenProjectId(projects),
  reportId,
  onQueued,
}: Options) {
  const queue = useWriteQueue();
  const prepareMedia = usePrepareMedia('report');
  const { createRecord } = useRecordWriter(reportResource);
  const queuedReports = useQueuedWrites()
    .filter(write => write.topic === 'reports' && write.operation === 'create')
    .map(write => write.record as Report);
  const [editedReport] = useState(() =>
    queuedReports.find(report => report.id === reportId),
  );

  function getCurrentPercent(id: string): string {
    const latestRecord =
      queuedReports.filter(report => report.projectId === id).at(-1) ??
      projects.find(project => project.id === id);
    return String(latestRecord?.percentComplete ?? 0);
  }

  function checkStillEditable({ id }: Report) {
    if (!isEditable(queue.getWrites().find(write => write.record.id === id))) {
      const message = i18n.t('reports.form.alreadySent');
      throw new ApiError(null, { code: 'already_sent', message });
    }
  }

  const defaultValues = editedReport
    ? { ...editedReport, percentComplete: String(editedReport.percentComplete) }
    : {
        projectId,
        text: '',
        percentComplete: getCurrentPercent(projectId),
        media: [],
      };
  const controller = useZodForm(reportSchema, defaultValues, async values => {
    const { media, uploads } = await prepareMedia(values.media);
    if (editedReport) {
      checkStillEditable(editedReport);
    }
    const report = {
      id: editedReport?.id ?? createUuid(),
      publishedAt: editedReport?.publishedAt ?? new Date().toISOString(),
      ...values,
      media,
    };
    await createRecord(report, uploads);
    onQueued(report);
  });

  function selectProject({ id }: Project) {
    const { form } = controller;
    form.setValue('projectId', id, { shouldValidate: true });
    if (!form.getFieldState('percentComplete').isDirty) {
      form.resetField('percentComplete', {
        defaultValue: getCurrentPercent(id),
      });
    }
  }

  return { controller, selectProject };
}
