import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Upload from 'lucide-react-native/icons/upload';
import { useTranslation } from 'react-i18next';
import { useStackNavigation } from '@/shared/navigation';
import {
  BottomBar,
  Button,
  ConnectionHint,
  EmptyState,
  List,
  Notice,
  QueryView,
  Screen,
  SectionTitle,
  TabHeader,
} from '@/shared/ui';
import { ImportRow } from '../components/ImportRow';
import { ProgressCard } from '../components/ProgressCard';
import { useFileUpload } from '../hooks/useFileUpload';
import { useImportHistory } from '../hooks/useImports';

function UploadBar() {
  const { t } = useTranslation();
  const { upload, errorMessage, pickFile } = useFileUpload();
  return (
    <BottomBar>
      {errorMessage && <Notice tone="destructive" message={errorMessage} />}
      <ConnectionHint />
      {upload ? (
        <ProgressCard
          title={t('catalogueImports.progress.uploading')}
          message={upload.name}
          percent={upload.percent}
        />
      ) : (
        <Button
          icon={Upload}
          label={t('catalogueImports.pick')}
          needsConnection
          onPress={pickFile}
        />
      )}
    </BottomBar>
  );
}

export function CatalogueImportsScreen() {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const history = useImportHistory();

  const header = (
    <TabHeader
      title={t('common.tabs.imports')}
      subtitle={t('catalogueImports.subtitle')}
    />
  );
  const emptyState = (
    <EmptyState
      icon={FileSpreadsheet}
      title={t('catalogueImports.empty.title')}
      message={t('catalogueImports.empty.message')}
    />
  );

  return (
    <Screen header={header}>
      <QueryView query={history}>
        {jobs => (
          <List
            variant="rows"
            items={jobs}
            onRefresh={history.refetch}
            onEndReached={history.loadNextPage}
            header={
              jobs.length > 0 && (
                <SectionTitle title={t('catalogueImports.history')} />
              )
            }
            empty={emptyState}
            footer={
              <Notice tone="neutral" message={t('catalogueImports.fileHint')} />
            }
            renderItem={job => (
              <ImportRow
                job={job}
                onPress={() =>
                  navigation.navigate('CatalogueImport', { importId: job.id })
                }
              />
            )}
          />
        )}
      </QueryView>
      <UploadBar />
    </Screen>
  );
}
