import Pencil from 'lucide-react-native/icons/pencil';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from '@/shared/createStore';
import { usePendingWrite } from '@/shared/infrastructure/queue';
import type { Notice } from '@/shared/ui';
import { findMovedPrice } from '../domain/lineEdits';
import { isPricedAtCost } from '../domain/totals';
import type { Budget } from '../domain/types';
import { getMaterialsNotice } from '../labels';
import { recoveryStore } from './useConflictRecovery';
import type { EditorSheet } from './useDraftEditor';

type NoticeProps = ComponentProps<typeof Notice>;

/** What the contractor should know about a draft before sending it. */
export function useDraftNotices(
  budget: Budget,
  openSheet: (sheet: EditorSheet) => void,
): NoticeProps[] {
  const { t } = useTranslation();
  const refusal = usePendingWrite(budget.id)?.refusal ?? null;
  const isRecoveredCopy = useStore(recoveryStore)?.copyId === budget.id;
  const movedPriceCount = budget.lines.filter(findMovedPrice).length;

  const notices: (NoticeProps | false | null)[] = [
    budget.kind === 'change_order' && {
      icon: Pencil,
      message: budget.title || t('budgets.subject.question'),
      onPress: () => openSheet({ name: 'title' }),
    },
    isRecoveredCopy && { message: t('budgets.conflict.notice') },
    refusal && { tone: 'destructive', message: refusal.message },
    movedPriceCount > 0 && {
      tone: 'warning',
      icon: TrendingUp,
      message: t('budgets.movedPrices.notice', { count: movedPriceCount }),
      onPress: () => openSheet({ name: 'movedPrices' }),
    },
    isPricedAtCost(budget.lines) && {
      icon: TrendingUp,
      message: t('budgets.markup.notice'),
      onPress: () => openSheet({ name: 'markup' }),
    },
    getMaterialsNotice(budget.lines),
  ];
  return notices.filter(notice => !!notice);
}
