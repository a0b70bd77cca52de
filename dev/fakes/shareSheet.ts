import type { ShareSheet } from '@/shared/ports';
import { setPreviewState } from '../previewState';

export const shareSheet: ShareSheet = {
  shareText: async text => setPreviewState('lastShare', { type: 'text', text }),
  shareFile: async file =>
    setPreviewState('lastShare', { ...file, type: 'file' }),
};
