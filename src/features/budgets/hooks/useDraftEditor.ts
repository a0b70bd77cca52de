import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCompany } from '@/features/companies';
import { useStackNavigation } from '@/shared/navigation';
import { showToast } from '@/shared/ui';
import * as edits from '../domain/lineEdits';
import {
  copyLine,
  createFreeLine,
  getDefaultVatPct,
  type NextLine,
} from '../domain/newLines';
import type { Budget, BudgetLine } from '../domain/types';
import { useDraftWriter } from './useDraftWriter';
import { useOutline } from './useOutline';

export type EditorSheet =
  | { name: 'line'; line: BudgetLine }
  | { name: 'chapter'; chapter: string | null }
  | { name: 'title' | 'markup' | 'vat' | 'movedPrices' | 'estimate' | 'send' };

export function useDraftEditor(budget: Budget) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const writer = useDraftWriter(budget.id);
  const outline = useOutline(budget.lines);
  const [sheet, setSheet] = useState<EditorSheet | null>(null);
  const [isReordering, setIsReordering] = useState(false);
  const lineDefaults = {
    chapter: outline.activeChapter,
    vatPct: getDefaultVatPct(budget.lines, useCompany().data?.defaultVatPct),
  };

  // Their identity is stable, so that an edit renders no row but its own.
  const rowActions = useMemo(
    () => ({
      editLine: (line: BudgetLine) => setSheet({ name: 'line', line }),
      moveLine: (lineId: string, offset: edits.MoveOffset) =>
        writer.editLines(lines => edits.moveLine(lines, lineId, offset)),
      chapter: {
        onMove: (name: string | null, offset: edits.MoveOffset) =>
          writer.editLines(lines => edits.moveChapter(lines, name, offset)),
        onRename: (chapter: string | null) =>
          setSheet({ name: 'chapter', chapter }),
      },
    }),
    [writer],
  );

  async function saveLine(line: BudgetLine, nextLine: NextLine) {
    const copy = copyLine(line);
    await writer.saveLines(lines => {
      const savedLines = edits.saveLine(lines, line);
      return nextLine === 'copy'
        ? edits.insertLine(savedLines, copy, savedLines.indexOf(line) + 1)
        : savedLines;
    });
    outline.setExpanded(line.chapter, true);
    if (nextLine === 'blank') {
      rowActions.editLine(
        createFreeLine({ chapter: line.chapter, vatPct: line.vatPct }),
      );
    } else {
      setSheet(null);
    }
    if (nextLine !== 'none') {
      showToast(
        t(
          nextLine === 'copy'
            ? 'budgets.line.duplicated'
            : 'budgets.line.added',
        ),
      );
    }
  }

  function deleteLine(line: BudgetLine) {
    const index = budget.lines.findIndex(({ id }) => id === line.id);
    const undoAction = {
      label: t('common.undo'),
      onPress: () =>
        writer.editLines(lines => edits.insertLine(lines, line, index)),
    };
    setSheet(null);
    writer.editLines(
      lines => edits.removeLine(lines, line.id),
      () => showToast(t('budgets.line.deleted'), { action: undoAction }),
    );
  }

  async function renameChapter(name: string | null, newName: string) {
    await writer.saveLines(lines => edits.renameChapter(lines, name, newName));
    outline.setExpanded(newName, !outline.collapsedChapters.includes(name));
  }

  function openProductPicker() {
    outline.setExpanded(lineDefaults.chapter, true);
    navigation.navigate('BudgetProductPicker', {
      budgetId: budget.id,
      ...lineDefaults,
    });
  }

  return {
    writer,
    outline,
    sheet,
    setSheet,
    isReordering,
    setIsReordering,
    lineDefaults,
    rowActions,
    saveLine,
    deleteLine,
    renameChapter,
    openProductPicker,
    addFreeLine: () => rowActions.editLine(createFreeLine(lineDefaults)),
  };
}

export type DraftEditorState = ReturnType<typeof useDraftEditor>;
