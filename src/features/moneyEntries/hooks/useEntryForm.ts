import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import { usePrepareMedia } from '@/features/media';
import type { Project } from '@/features/projects';
import { getToday } from '@/shared/domain/calendarDate';
import { useZodForm } from '@/shared/forms';
import { type Upload } from '@/shared/infrastructure/api';
import { useRecordWriter } from '@/shared/infrastructure/queue';
import { useStackNavigation } from '@/shared/navigation';
import { showToast, useConfirm } from '@/shared/ui';
import { showErrorToast } from '@/shared/ui/showErrorToast';
import { entryResource } from '../api';
import {
  CATEGORIES,
  type EntryCategory,
  type EntryKind,
  type MoneyEntry,
} from '../domain/entries';
import {
  type EntryFields,
  entryFormSchema,
  type EntryFormValues,
  toFormValues,
} from '../domain/entryForm';
import { getDefaultVatPct, listVatPcts } from '../domain/vat';
import { useDefaultProject } from './useDefaultProject';

export type EntryFormOptions = {
  kind: EntryKind;
  projects: Project[];
  companyVatPct: string;
  /** Without it, the form offers a choice of project. */
  projectId?: string;
  /** The entry to edit. Without it, the form creates one. */
  entry?: MoneyEntry;
};

function buildEmptyValues(
  { kind, companyVatPct }: EntryFormOptions,
  projectId: string,
): EntryFormValues {
  const [category] = CATEGORIES[kind];
  return {
    projectId,
    amount: '',
    category,
    vatRate: getDefaultVatPct(category, companyVatPct),
    vatAmount: '',
    date: getToday(),
    note: '',
    receipt: null,
    isRefund: false,
  };
}

export function useEntryForm(options: EntryFormOptions) {
  const { kind, projects, companyVatPct, projectId, entry } = options;
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const confirm = useConfirm();
  const writer = useRecordWriter(entryResource);
  const prepareMedia = usePrepareMedia('receipt');
  const { defaultProject, rememberProject } = useDefaultProject(projects);
  const vatPcts = listVatPcts(companyVatPct);

  async function removeEntry(removedEntry: MoneyEntry) {
    try {
      await writer.deleteRecord(removedEntry);
      showToast(t('moneyEntries.deleted'));
      return true;
    } catch (error) {
      showErrorToast(error);
      return false;
    }
  }

  async function createEntry(fields: EntryFields, uploads: Upload[]) {
    const newEntry = {
      ...fields,
      id: createUuid(),
      kind,
      milestoneId: null,
      createdAt: new Date().toISOString(),
    };
    await writer.createRecord(newEntry, uploads);
    rememberProject(fields.projectId);
    const project = projects.find(({ id }) => id === fields.projectId);
    showToast(t(`moneyEntries.added.${kind}`, { project: project?.name }), {
      action: {
        label: t('common.undo'),
        onPress: () => void removeEntry(newEntry),
      },
    });
  }

  async function saveEntry({ receipt, ...values }: EntryFields) {
    const { media, uploads } = await prepareMedia(receipt ? [receipt] : []);
    const fields = { ...values, receipt: media[0] ?? null };
    if (entry) {
      await writer.updateRecord({ ...entry, ...fields }, uploads);
      showToast(t('moneyEntries.saved'));
    } else {
      await createEntry(fields, uploads);
    }
    navigation.goBack();
  }

  const controller = useZodForm(
    entryFormSchema,
    entry
      ? toFormValues(entry, vatPcts)
      : buildEmptyValues(options, projectId ?? defaultProject?.id ?? ''),
    saveEntry,
  );
  const { form } = controller;

  /** The VAT rate follows the category while it still has the previous category's default. */
  function selectCategory(category: EntryCategory) {
    const previous = form.getValues();
    if (
      previous.vatRate === getDefaultVatPct(previous.category, companyVatPct)
    ) {
      form.setValue('vatRate', getDefaultVatPct(category, companyVatPct));
    }
    form.setValue('category', category, { shouldDirty: true });
  }

  async function confirmDeletion(removedEntry: MoneyEntry) {
    const isConfirmed = await confirm({
      title: t('moneyEntries.deletion.title'),
      message: t('moneyEntries.deletion.message'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      // Without edits, leaving the form asks no second question.
      form.reset();
      if (await removeEntry(removedEntry)) {
        navigation.goBack();
      }
    }
  }

  return { controller, vatPcts, selectCategory, confirmDeletion };
}
