import FileX from 'lucide-react-native/icons/file-x';
import { useTranslation } from 'react-i18next';
import { useStackNavigation } from '@/shared/navigation';
import {
  BottomBar,
  Button,
  ConnectionHint,
  EmptyState,
  Notice,
  ScrollContent,
} from '@/shared/ui';
import type { CatalogueImport, ImportSummary } from '../api';
import { getCurrentOptions } from '../domain/importState';
import { useAnalyzeImport } from '../hooks/useImportActions';
import { ImportSteps } from './ImportSteps';
import { ProductSamples } from './ProductSamples';
import { ProgressCard } from './ProgressCard';
import { SummaryCards } from './SummaryCards';

type Props = { job: CatalogueImport };

export function ProgressStep({ job }: Props) {
  const { t } = useTranslation();
  const activity = job.state === 'applying' ? 'applying' : 'analyzing';
  return (
    <ScrollContent>
      <ImportSteps step={activity === 'applying' ? 'import' : 'file'} />
      <ProgressCard
        title={t(`catalogueImports.progress.${activity}`)}
        message={t('catalogueImports.progress.hint')}
        percent={job.progressPct}
      />
    </ScrollContent>
  );
}

export function ResultStep({
  job,
  summary,
}: Props & { summary: ImportSummary }) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const count = summary.deactivatedCount;
  return (
    <>
      <ScrollContent>
        <Notice tone="success" message={t('catalogueImports.result.message')} />
        <SummaryCards
          importId={job.id}
          summary={summary}
          title={t('catalogueImports.result.title')}
        />
        {count > 0 && (
          <Notice
            tone="warning"
            message={t('catalogueImports.result.deactivated', { count })}
          />
        )}
        <ProductSamples summary={summary} />
      </ScrollContent>
      <BottomBar>
        <Button label={t('common.done')} onPress={navigation.goBack} />
      </BottomBar>
    </>
  );
}

export function FailureStep({
  job,
  onEditColumns,
}: Props & { onEditColumns: () => void }) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const analysis = useAnalyzeImport(job.id);
  return (
    <ScrollContent>
      <EmptyState
        icon={FileX}
        tone="destructive"
        title={t('catalogueImports.failure.title')}
        message={job.failureMessage ?? t('common.errors.unknown')}
        action={{
          label: t('catalogueImports.failure.back'),
          onPress: navigation.goBack,
        }}
      />
      <Button
        variant="secondary"
        label={t('common.retry')}
        needsConnection
        isLoading={analysis.isPending}
        onPress={() => analysis.mutate(getCurrentOptions(job))}
      />
      {job.inspection && (
        <Button
          variant="link"
          label={t('catalogueImports.preview.columns')}
          onPress={onEditColumns}
        />
      )}
      <ConnectionHint />
    </ScrollContent>
  );
}
