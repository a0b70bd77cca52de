import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';
import { MAX_LINE_COUNT } from '@/shared/domain/lines';
import { i18n } from '@/shared/i18n';
import { formatDecimal } from '@/shared/i18n/format';
import { ApiError } from '@/shared/infrastructure/api';
import { queryKeys } from '@/shared/infrastructure/query';
import { useRecordWriter, useWriteQueue } from '@/shared/infrastructure/queue';
import { showErrorToast } from '@/shared/ui/showErrorToast';
import { draftResource } from '../api';
import { type DraftContent, reviseDraft } from '../domain/drafts';
import type { LineEdit } from '../domain/lineEdits';
import type { Budget } from '../domain/types';

type DraftEdit = (draft: Budget) => Partial<DraftContent>;

/** Autosaves edits through the write queue, one at a time, each on the result of the one before. */
export function useDraftWriter(budgetId: string) {
  const queue = useWriteQueue();
  const queryClient = useQueryClient();
  const { updateRecord } = useRecordWriter(draftResource);

  function getLatestDraft(): Budget {
    const lastWrite = queue
      .getWrites()
      .filter(write => write.record.id === budgetId)
      .at(-1);
    const draft =
      lastWrite?.record ??
      queryClient.getQueryData(queryKeys.budgets.record(budgetId));
    if (!draft || lastWrite?.operation === 'delete') {
      throw new ApiError(null, { message: i18n.t('common.errors.notFound') });
    }
    return draft as Budget;
  }

  const { mutateAsync } = useMutation({
    scope: { id: budgetId },
    onError: undefined,
    mutationFn: (edit: DraftEdit) => {
      const draft = getLatestDraft();
      const revisedDraft = reviseDraft(draft, edit(draft));
      if (revisedDraft.lines.length > MAX_LINE_COUNT) {
        const message = i18n.t('budgets.editor.tooManyLines', {
          limit: formatDecimal(MAX_LINE_COUNT),
        });
        throw new ApiError(null, { message });
      }
      return updateRecord(revisedDraft);
    },
  });

  return useMemo(() => {
    const saveLines = (edit: LineEdit) =>
      mutateAsync(draft => ({ lines: edit(draft.lines) }));
    return {
      /** For a form. Resolves once the edit is on disk, and rejects with the error to show. */
      saveLines,
      saveTitle: (title: string) => mutateAsync(() => ({ title })),
      /** For a button. A failure shows a toast. */
      editLines: (edit: LineEdit, onSaved?: () => void) =>
        void saveLines(edit).then(onSaved, showErrorToast),
    };
  }, [mutateAsync]);
}

export type DraftWriter = ReturnType<typeof useDraftWriter>;
