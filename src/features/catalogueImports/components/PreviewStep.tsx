import { useTranslation } from 'react-i18next';
import { useIsOnline } from '@/shared/infrastructure/query';
import {
  BottomBar,
  Button,
  ConnectionHint,
  Notice,
  Row,
  RowGroup,
  ScrollContent,
  SwitchRow,
  Text,
} from '@/shared/ui';
import type { CatalogueImport, ImportSummary } from '../api';
import { getCurrentOptions } from '../domain/importState';
import { useAnalyzeImport, useConfirmImport } from '../hooks/useImportActions';
import { ImportSteps } from './ImportSteps';
import { ProductSamples } from './ProductSamples';
import { SummaryCards } from './SummaryCards';

type Props = {
  job: CatalogueImport;
  summary: ImportSummary;
  onEditColumns: () => void;
};

export function PreviewStep({ job, summary, onEditColumns }: Props) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const analysis = useAnalyzeImport(job.id);
  const confirmation = useConfirmImport(job);
  const ignoredHeadings = (job.inspection?.columns ?? [])
    .filter(column => column.field === null && column.examples.length > 0)
    .map(column => column.heading || column.examples[0]);

  return (
    <>
      <ScrollContent>
        <ImportSteps step="review" />
        <SummaryCards
          importId={job.id}
          summary={summary}
          title={t('catalogueImports.preview.title')}
        />
        {summary.deactivatedCount > 0 && (
          <Notice
            tone="warning"
            message={t('catalogueImports.preview.deactivated', {
              count: summary.deactivatedCount,
            })}
          />
        )}
        <RowGroup>
          <SwitchRow
            title={t('catalogueImports.preview.fullList')}
            caption={t('catalogueImports.preview.fullListHint')}
            value={job.options.isFullList}
            isDisabled={!isOnline || analysis.isPending}
            onChange={isFullList =>
              analysis.mutate({ ...getCurrentOptions(job), isFullList })
            }
          />
          <Row
            title={t('catalogueImports.preview.columns')}
            caption={
              ignoredHeadings.length > 0
                ? t('catalogueImports.preview.ignored', {
                    headings: ignoredHeadings.join(', '),
                  })
                : t('catalogueImports.preview.noneIgnored')
            }
            onPress={onEditColumns}
          />
        </RowGroup>
        <ProductSamples summary={summary} />
      </ScrollContent>
      <BottomBar>
        {isOnline && (
          <Text variant="caption" className="text-center">
            {t('catalogueImports.preview.reassurance')}
          </Text>
        )}
        <ConnectionHint />
        <Button
          label={t('catalogueImports.preview.confirm')}
          needsConnection
          isDisabled={summary.examples.length === 0 || analysis.isPending}
          isLoading={confirmation.isPending}
          onPress={confirmation.submit}
        />
      </BottomBar>
    </>
  );
}
