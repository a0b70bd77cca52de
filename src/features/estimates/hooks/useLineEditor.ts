import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { insertItem } from '@/shared/domain/insertItem';
import { MAX_LINE_COUNT } from '@/shared/domain/lines';
import { formatDecimal } from '@/shared/i18n/format';
import { ApiError } from '@/shared/infrastructure/api';
import { showToast } from '@/shared/ui';
import { showErrorToast } from '@/shared/ui/showErrorToast';
import type { Estimate, EstimateLine } from '../api';
import { removeLine, replaceLine, swapLines } from '../domain/lines';
import { useEstimateWriter } from './useEstimates';

/** Each edit is saved at once through the queue, and rejects if that fails. */
export function useLineEditor(estimate: Estimate) {
  const { t } = useTranslation();
  const { updateEstimate } = useEstimateWriter();
  // An undo may run after later edits, and must keep them.
  const latestEstimateRef = useRef(estimate);
  useEffect(() => {
    latestEstimateRef.current = estimate;
  });

  async function changeLines(
    change: (lines: EstimateLine[]) => EstimateLine[],
  ) {
    const lines = change(latestEstimateRef.current.lines);
    if (lines.length > MAX_LINE_COUNT) {
      const limit = formatDecimal(MAX_LINE_COUNT);
      throw new ApiError(null, {
        message: t('estimates.editor.lineLimit', { limit }),
      });
    }
    await updateEstimate(latestEstimateRef.current, { lines });
  }

  return {
    addLines: (newLines: EstimateLine[]) =>
      changeLines(lines => [...lines, ...newLines]),
    updateLine: (index: number, line: EstimateLine) =>
      changeLines(lines => replaceLine(lines, index, line)),
    swapLines: (index: number, otherIndex: number) =>
      changeLines(lines => swapLines(lines, index, otherIndex)),
    async deleteLine(index: number, line: EstimateLine) {
      await changeLines(lines => removeLine(lines, index));
      const restoreLine = () =>
        void changeLines(lines => insertItem(lines, index, line)).catch(
          showErrorToast,
        );
      showToast(t('estimates.line.deleted'), {
        action: { label: t('common.undo'), onPress: restoreLine },
      });
    },
  };
}
