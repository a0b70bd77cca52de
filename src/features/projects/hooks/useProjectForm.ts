import { v4 as createUuid } from 'uuid';
import { z } from 'zod';
import type { Client } from '@/features/clients';
import { addCalendarDays, getToday } from '@/shared/domain/calendarDate';
import {
  createRequiredTextSchema,
  createTextSchema,
  SHORT_TEXT_MAX_LENGTH,
  useZodForm,
} from '@/shared/forms';
import { i18n } from '@/shared/i18n';
import { useRecordWriter } from '@/shared/infrastructure/queue';
import { type Project, projectResource } from '../api';

const DEFAULT_DURATION_DAYS = 30;

const projectSchema = z
  .object({
    name: createRequiredTextSchema(),
    address: createTextSchema(SHORT_TEXT_MAX_LENGTH),
    clientId: z
      .string()
      .min(1, { error: () => i18n.t('projects.form.clientRequired') }),
    clientName: z.string(),
    startDate: z.string(),
    plannedEndDate: z.string(),
  })
  .refine(values => values.plannedEndDate >= values.startDate, {
    path: ['plannedEndDate'],
    error: () => i18n.t('projects.form.endBeforeStart'),
  });

function buildNewProject(client: Client | undefined): Project {
  return {
    id: createUuid(),
    name: '',
    address: '',
    clientId: client?.id ?? '',
    clientName: client?.name ?? '',
    startDate: getToday(),
    plannedEndDate: addCalendarDays(getToday(), DEFAULT_DURATION_DAYS),
    status: 'draft',
    percentComplete: 0,
    createdAt: new Date().toISOString(),
    memberCount: 0,
    budgetTotal: null,
    income: '0.00',
    expenses: '0.00',
    marginPct: null,
  };
}

type Options = {
  /** The project to edit. Without it, the form creates one. */
  project?: Project;
  /** The preselected client of a new project. */
  client?: Client;
  onSaved: (project: Project) => void;
};

export function useProjectForm({ project, client, onSaved }: Options) {
  const { createRecord, updateRecord } = useRecordWriter(projectResource);
  const baseProject = project ?? buildNewProject(client);

  const controller = useZodForm(projectSchema, baseProject, async values => {
    const savedProject = { ...baseProject, ...values };
    await (project ? updateRecord : createRecord)(savedProject);
    onSaved(savedProject);
  });

  function selectClient({ id, name }: Client) {
    controller.form.setValue('clientName', name);
    controller.form.setValue('clientId', id, {
      shouldDirty: true,
      shouldValidate: true,
    });
  }

  return { controller, selectClient };
}
