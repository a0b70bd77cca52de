import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import ListPlus from 'lucide-react-native/icons/list-plus';
import Percent from 'lucide-react-native/icons/percent';
import Plus from 'lucide-react-native/icons/plus';
import Ruler from 'lucide-react-native/icons/ruler';
import Send from 'lucide-react-native/icons/send';
import Store from 'lucide-react-native/icons/store';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  BottomBar,
  Button,
  ConnectionHint,
  EmptyState,
  Notice,
  Screen,
  type SheetAction,
  Text,
} from '@/shared/ui';
import { getSendableKind } from '../domain/drafts';
import type { Budget } from '../domain/types';
import { useBudgets } from '../hooks/useBudgets';
import { useCopyAction } from '../hooks/useCopyAction';
import { useDraftEditor } from '../hooks/useDraftEditor';
import { useDraftNotices } from '../hooks/useDraftNotices';
import { BudgetHeader } from './BudgetHeader';
import { EditorSheets } from './EditorSheets';
import { LineList } from './LineList';
import { ContractorLineRow } from './LineRow';
import { ProfitStrip } from './ProfitStrip';
import { Totals } from './Totals';

function SendButton({
  budget,
  onSend,
}: {
  budget: Budget;
  onSend: () => void;
}) {
  const { t } = useTranslation();
  const copyAction = useCopyAction(budget);
  const sendableKind = getSendableKind(useBudgets(budget.projectId).data ?? []);
  return budget.kind === 'budget' && sendableKind === 'change_order' ? (
    <>
      <Text variant="caption" className="text-center">
        {t('budgets.editor.contractExists')}
      </Text>
      <Button {...copyAction} />
    </>
  ) : (
    <>
      <ConnectionHint />
      <Button
        needsConnection
        icon={Send}
        label={t('budgets.editor.send')}
        isDisabled={budget.lines.length === 0}
        onPress={onSend}
      />
    </>
  );
}

type Props = {
  budget: Budget;
  onSent: () => void;
  onRefresh: () => Promise<unknown>;
};

export function DraftEditor({ budget, onSent, onRefresh }: Props) {
  const { t } = useTranslation();
  const editor = useDraftEditor(budget);
  const { isReordering, rowActions, setSheet } = editor;
  const notices = useDraftNotices(budget, setSheet);
  const { lines } = budget;
  const hasLines = lines.length > 0;

  const estimateButton = {
    icon: Ruler,
    label: t('budgets.editor.startFromEstimate'),
    onPress: () => setSheet({ name: 'estimate' }),
  };
  const editActions: (SheetAction | false)[] = [
    hasLines && {
      icon: TrendingUp,
      title: t('budgets.markup.title'),
      onPress: () => setSheet({ name: 'markup' }),
    },
    hasLines && {
      icon: Percent,
      title: t('budgets.vat.title'),
      onPress: () => setSheet({ name: 'vat' }),
    },
    hasLines && {
      icon: ArrowUpDown,
      title: t('budgets.editor.reorder'),
      onPress: () => editor.setIsReordering(true),
    },
  ];

  return (
    <Screen header={<BudgetHeader budget={budget} editActions={editActions} />}>
      {!isReordering && (
        <View className="flex-row gap-2 px-5 pb-2">
          <Button
            isCompact
            variant="secondary"
            icon={Store}
            label={t('budgets.editor.addProduct')}
            onPress={editor.openProductPicker}
            className="flex-1"
          />
          <Button
            isCompact
            variant="secondary"
            icon={Plus}
            label={t('budgets.editor.addFreeLine')}
            onPress={editor.addFreeLine}
          />
        </View>
      )}
      <LineList
        lines={lines}
        outline={editor.outline}
        onRefresh={onRefresh}
        chapterActions={isReordering ? rowActions.chapter : undefined}
        renderLine={(line, position) => (
          <ContractorLineRow
            {...position}
            line={line}
            onEdit={rowActions.editLine}
            onMove={isReordering ? rowActions.moveLine : undefined}
          />
        )}
        header={
          notices.length > 0 &&
          notices.map(notice => <Notice key={notice.message} {...notice} />)
        }
        footer={
          hasLines &&
          !isReordering && <Button variant="link" {...estimateButton} />
        }
        empty={
          <EmptyState
            icon={ListPlus}
            title={t('budgets.editor.emptyTitle')}
            message={t(`budgets.editor.emptyMessage.${budget.kind}`)}
            action={{ variant: 'secondary', ...estimateButton }}
          />
        }
      />
      <BottomBar>
        {isReordering ? (
          <Button
            label={t('common.done')}
            onPress={() => editor.setIsReordering(false)}
          />
        ) : (
          <>
            {hasLines && <ProfitStrip lines={lines} />}
            <Totals lines={lines} />
            <SendButton
              budget={budget}
              onSend={() => setSheet({ name: 'send' })}
            />
          </>
        )}
      </BottomBar>
      <EditorSheets {...{ budget, editor, onSent }} />
    </Screen>
  );
}
