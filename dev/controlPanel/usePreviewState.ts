import { useEffect, useState } from 'react';
import {
  getPreviewState,
  subscribeToPreviewState,
  type PreviewState,
} from '../previewState';

export function usePreviewState<Field extends keyof PreviewState>(
  field: Field,
) {
  const [value, setValue] = useState(() => getPreviewState(field));
  useEffect(
    () => subscribeToPreviewState(() => setValue(getPreviewState(field))),
    [field],
  );
  return value;
}
