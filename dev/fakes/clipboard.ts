import type { Clipboard } from '@/shared/ports';
import { setPreviewState } from '../previewState';

export const clipboard: Clipboard = {
  copyText: text => setPreviewState('clipboardText', text),
};
