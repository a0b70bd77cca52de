import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCompany } from '@/features/companies';
import { useProjects } from '@/features/projects';
import { FormFallback } from '@/shared/forms/FormFallback';
import { findInList } from '@/shared/infrastructure/query';
import type { ScreenProps } from '@/shared/navigation';
import { EntryForm } from '../components/EntryForm';
import { STANDARD_VAT_PCT } from '../domain/vat';
import type { EntryFormOptions } from '../hooks/useEntryForm';
import { useMoneyEntries } from '../hooks/useMoneyEntries';

type StoredEntryProps = EntryFormOptions & {
  projectId: string;
  entryId: string;
};

function StoredEntryForm({ entryId, ...options }: StoredEntryProps) {
  const { t } = useTranslation();
  const query = findInList(useMoneyEntries(options.projectId), entryId);
  // The form keeps the entry that it opened with, also once that is deleted.
  const [entry, setEntry] = useState(query.data);
  if (!entry && query.data) {
    setEntry(query.data);
  }
  const title = t(`moneyEntries.edit.${options.kind}`);
  return entry ? (
    <EntryForm {...options} entry={entry} />
  ) : (
    <FormFallback title={title} query={query} />
  );
}

export function MoneyEntryFormScreen({ route }: ScreenProps<'MoneyEntryForm'>) {
  const { t } = useTranslation();
  const { kind, projectId, entryId } = route.params;
  const projectsQuery = useProjects();
  const companyQuery = useCompany();
  const title = t(`moneyEntries.${entryId ? 'edit' : 'add'}.${kind}`);
  if (!projectsQuery.data) {
    return <FormFallback title={title} query={projectsQuery} />;
  }
  // Only the first attempt is awaited: without the company, the form starts at the standard rate.
  const { isLoading, isFetched, failureCount } = companyQuery;
  if (isLoading && !isFetched && failureCount === 0) {
    return <FormFallback title={title} query={companyQuery} />;
  }

  const options = {
    kind,
    projects: projectsQuery.data,
    companyVatPct: companyQuery.data?.defaultVatPct ?? STANDARD_VAT_PCT,
  };
  return entryId && projectId ? (
    <StoredEntryForm {...options} projectId={projectId} entryId={entryId} />
  ) : (
    <EntryForm {...options} projectId={projectId} />
  );
}
