import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDecimal } from '@/shared/i18n/format';
import { useIsOnline } from '@/shared/infrastructure/query';
import type { ScreenProps } from '@/shared/navigation';
import {
  CardsSkeleton,
  Header,
  IconButton,
  QueryView,
  Screen,
} from '@/shared/ui';
import type { CatalogueImport } from '../api';
import { MappingStep } from '../components/MappingStep';
import {
  FailureStep,
  ProgressStep,
  ResultStep,
} from '../components/OutcomeSteps';
import { PreviewStep } from '../components/PreviewStep';
import { isRunning } from '../domain/importState';
import { useDiscardImport } from '../hooks/useImportActions';
import { useImport } from '../hooks/useImports';

function ImportStep({ job }: { job: CatalogueImport }) {
  const [isEditingColumns, setIsEditingColumns] = useState(false);
  const editColumns = () => setIsEditingColumns(true);
  const { state, inspection, summary } = job;

  if (inspection && (state === 'needs_input' || isEditingColumns)) {
    return <MappingStep job={job} inspection={inspection} />;
  }
  if (summary && state === 'ready') {
    return (
      <PreviewStep job={job} summary={summary} onEditColumns={editColumns} />
    );
  }
  if (summary && state === 'applied') {
    return <ResultStep job={job} summary={summary} />;
  }
  return state === 'failed' ? (
    <FailureStep job={job} onEditColumns={editColumns} />
  ) : (
    <ProgressStep job={job} />
  );
}

export function ImportScreen({ route }: ScreenProps<'CatalogueImport'>) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const query = useImport(route.params.importId);
  const discard = useDiscardImport(route.params.importId);
  const job = query.data;
  const count = job?.inspection?.rowCount;
  const canDiscard = job && !isRunning(job) && job.state !== 'applied';

  const header = (
    <Header
      title={job?.fileName ?? ''}
      subtitle={
        count === undefined
          ? undefined
          : t('catalogueImports.rowCount', {
              count,
              total: formatDecimal(count),
            })
      }
      action={
        canDiscard && (
          <IconButton
            icon={Trash}
            label={t('catalogueImports.discard.action')}
            isDisabled={!isOnline}
            onPress={discard}
          />
        )
      }
    />
  );

  return (
    <Screen header={header}>
      <QueryView query={query} skeleton={<CardsSkeleton />}>
        {data => <ImportStep key={data.revision} job={data} />}
      </QueryView>
    </Screen>
  );
}
