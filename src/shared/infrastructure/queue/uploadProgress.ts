import { createStore, useStore } from '@/shared/createStore';

/** Uploads run one at a time. */
export const activeUploadStore = createStore<{
  uploadId: string;
  fraction: number;
} | null>(null);

export function useActiveUpload() {
  return useStore(activeUploadStore);
}
