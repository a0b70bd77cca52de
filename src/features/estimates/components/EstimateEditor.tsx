import ListPlus from 'lucide-react-native/icons/list-plus';
import Plus from 'lucide-react-native/icons/plus';
import Store from 'lucide-react-native/icons/store';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStackNavigation } from '@/shared/navigation';
import { BottomBar, Button, EmptyState, List, Notice } from '@/shared/ui';
import type { Estimate } from '../api';
import { buildEditorRows } from '../domain/lines';
import { useLineEditor } from '../hooks/useLineEditor';
import { EditorRowView } from './EditorRowView';
import { EstimateRates } from './EstimateRates';
import { LineSheet } from './LineSheet';

type Props = { estimate: Estimate; onRefresh: () => Promise<unknown> };

export function EstimateEditor({ estimate, onRefresh }: Props) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const editor = useLineEditor(estimate);
  const [openIndex, setOpenIndex] = useState<number | null>(null);

  return (
    <>
      <List
        variant="rows"
        items={buildEditorRows(estimate.lines)}
        onRefresh={onRefresh}
        getItemType={row => row.type}
        header={
          estimate.isExample && (
            <Notice message={t('estimates.editor.exampleNotice')} />
          )
        }
        empty={
          <EmptyState
            icon={ListPlus}
            title={t('estimates.editor.emptyTitle')}
            message={t('estimates.editor.emptyMessage')}
          />
        }
        renderItem={row => (
          <EditorRowView row={row} onPressLine={setOpenIndex} />
        )}
      />
      <BottomBar>
        <EstimateRates lines={estimate.lines} />
        <View className="flex-row gap-2">
          <Button
            isCompact
            label={t('estimates.editor.addProduct')}
            icon={Store}
            variant="secondary"
            className="shrink grow"
            onPress={() =>
              navigation.navigate('EstimateProducts', {
                estimateId: estimate.id,
              })
            }
          />
          <Button
            isCompact
            label={t('estimates.editor.addLine')}
            icon={Plus}
            onPress={() => setOpenIndex(estimate.lines.length)}
          />
        </View>
      </BottomBar>
      {openIndex !== null && (
        <LineSheet
          estimate={estimate}
          editor={editor}
          index={openIndex}
          onClose={() => setOpenIndex(null)}
        />
      )}
    </>
  );
}
