import type { Budget } from '../domain/types';
import type { DraftWriter } from '../hooks/useDraftWriter';

/** The props of every sheet that edits a whole draft. */
export type DraftSheetProps = {
  budget: Budget;
  writer: DraftWriter;
  onClose: () => void;
};
