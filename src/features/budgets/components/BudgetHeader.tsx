import Copy from 'lucide-react-native/icons/copy';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Eye from 'lucide-react-native/icons/eye';
import FileDown from 'lucide-react-native/icons/file-down';
import Ruler from 'lucide-react-native/icons/ruler';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ExportPdfSheet } from '@/features/budgetPdfs';
import { SaveEstimateSheet } from '@/features/estimates';
import { useProject } from '@/features/projects';
import { joinCaption } from '@/shared/i18n/joinCaption';
import { useIsOnline } from '@/shared/infrastructure/query';
import { needsUser, usePendingWrite } from '@/shared/infrastructure/queue';
import { useStackNavigation } from '@/shared/navigation';
import { ActionSheet, Header, IconButton, type SheetAction } from '@/shared/ui';
import type { Budget } from '../domain/types';
import { useCopyAction } from '../hooks/useCopyAction';
import { useDeleteDraft } from '../hooks/useDeleteDraft';
import { getBudgetName } from '../labels';

function useSaveState(budgetId: string) {
  const pendingWrite = usePendingWrite(budgetId);
  const isOnline = useIsOnline();
  if (!pendingWrite) {
    return 'saved';
  }
  if (needsUser(pendingWrite)) {
    return 'refused';
  }
  return isOnline ? 'saving' : 'pending';
}

type Props = { budget: Budget; editActions?: (SheetAction | false)[] };

/** The contractor's header of a budget, with its menu. `editActions` come first in that menu. */
export function BudgetHeader({ budget, editActions = [] }: Props) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const [sheet, setSheet] = useState<'menu' | 'pdf' | 'estimate' | null>(null);
  const { id: budgetId, projectId, lines } = budget;
  const project = useProject(projectId).data;
  const saveState = useSaveState(budgetId);
  const copyAction = useCopyAction(budget);
  const deleteDraft = useDeleteDraft(budget);
  const isDraft = budget.state === 'draft';
  const hasLines = lines.length > 0;
  const closeSheet = () => setSheet(null);

  const actions: (SheetAction | false)[] = [
    ...editActions,
    hasLines && {
      icon: Eye,
      title: t('budgets.menu.preview'),
      onPress: () => navigation.navigate('BudgetPreview', { budgetId }),
    },
    hasLines && {
      icon: FileDown,
      title: t('budgets.menu.exportPdf'),
      needsConnection: true,
      onPress: () => setSheet('pdf'),
    },
    hasLines && {
      icon: Ruler,
      title: t('budgets.menu.saveEstimate'),
      onPress: () => setSheet('estimate'),
    },
    hasLines && {
      icon: Copy,
      title: copyAction.label,
      onPress: copyAction.onPress,
    },
    isDraft && {
      icon: Trash,
      tone: 'destructive',
      title: t('budgets.menu.delete'),
      onPress: deleteDraft,
    },
  ];

  return (
    <>
      <Header
        title={getBudgetName(budget)}
        // The project's name is last, since a long subtitle is truncated at its end.
        subtitle={joinCaption([
          t(`budgets.state.${budget.state}`),
          isDraft && t(`budgets.saveState.${saveState}`),
          project?.name,
        ])}
        action={
          <IconButton
            icon={Ellipsis}
            label={t('common.moreActions')}
            onPress={() => setSheet('menu')}
          />
        }
      />
      {sheet === 'menu' && (
        <ActionSheet
          title={getBudgetName(budget)}
          actions={actions}
          onClose={closeSheet}
        />
      )}
      {sheet === 'pdf' && (
        <ExportPdfSheet budgetId={budgetId} onClose={closeSheet} />
      )}
      {sheet === 'estimate' && (
        <SaveEstimateSheet lines={lines} onClose={closeSheet} />
      )}
    </>
  );
}
