import Pencil from 'lucide-react-native/icons/pencil';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { useTranslation } from 'react-i18next';
import { useStore } from '@/shared/createStore';
import { usePendingWrite } from '@/shared/infrastructure/queue';
import { Notice } from '@/shared/ui';
import { findMovedPrice } from '../domain/lineEdits';
import { calculateMaterialsSharePct } from '../domain/totals';
import type { Budget } from '../domain/types';
import { recoveryStore } from '../hooks/useConflictRecovery';
import type { EditorSheet } from '../hooks/useDraftEditor';
import { MaterialsNotice } from './MaterialsNotice';

type Props = { budget: Budget; onOpenSheet: (sheet: EditorSheet) => void };

/** What the contractor should know about a draft before sending it. */
export function DraftNotices({ budget, onOpenSheet }: Props) {
  const { t } = useTranslation();
  const refusal = usePendingWrite(budget.id)?.refusal;
  const isRecoveredCopy = useStore(recoveryStore)?.copyId === budget.id;
  const movedPriceCount = budget.lines.filter(findMovedPrice).length;
  const sharePct = calculateMaterialsSharePct(budget.lines);
  return (
    <>
      {budget.kind === 'change_order' && (
        <Notice
          icon={Pencil}
          message={budget.title || t('budgets.subject.question')}
          onPress={() => onOpenSheet({ name: 'title' })}
        />
      )}
      {isRecoveredCopy && <Notice message={t('budgets.conflict.notice')} />}
      {refusal && <Notice tone="destructive" message={refusal.message} />}
      {movedPriceCount > 0 && (
        <Notice
          tone="warning"
          icon={TrendingUp}
          message={t('budgets.movedPrices.notice', { count: movedPriceCount })}
          onPress={() => onOpenSheet({ name: 'movedPrices' })}
        />
      )}
      {sharePct !== null && <MaterialsNotice sharePct={sharePct} />}
    </>
  );
}
