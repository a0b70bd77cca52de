import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { NameSheet } from '@/shared/forms/NameSheet';
import type { ScreenProps } from '@/shared/navigation';
import { Header, IconButton, QueryView, Screen } from '@/shared/ui';
import { EstimateActionsSheet } from '../components/EstimateActionsSheet';
import { EstimateEditor } from '../components/EstimateEditor';
import { useEstimate, useEstimateWriter } from '../hooks/useEstimates';

export function EstimateEditorScreen({ route }: ScreenProps<'EstimateEditor'>) {
  const { t } = useTranslation();
  const query = useEstimate(route.params.estimateId);
  const { updateEstimate } = useEstimateWriter();
  const [openSheet, setOpenSheet] = useState<'actions' | 'name' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const estimate = query.data;

  const header = (
    <Header
      title={estimate?.name ?? ''}
      subtitle={t('estimates.editor.subtitle')}
      action={
        estimate && (
          <IconButton
            icon={Ellipsis}
            label={t('common.moreActions')}
            onPress={() => setOpenSheet('actions')}
          />
        )
      }
    />
  );

  return (
    <Screen header={header}>
      <QueryView query={query}>
        {data => <EstimateEditor estimate={data} onRefresh={query.refetch} />}
      </QueryView>
      {estimate && openSheet === 'actions' && (
        <EstimateActionsSheet
          estimate={estimate}
          onRename={() => setOpenSheet('name')}
          onClose={closeSheet}
        />
      )}
      {estimate && openSheet === 'name' && (
        <NameSheet
          title={t('estimates.editor.rename')}
          submitLabel={t('common.save')}
          label={t('estimates.name')}
          initialName={estimate.name}
          onSubmit={name => updateEstimate(estimate, { name })}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}
