import { v4 as createUuid } from 'uuid';
import type { FileSystem, LocalFile } from '@/shared/ports';
import { isRefusal } from './ApiError';
import { api, type Schemas } from './client';
import { getUserId } from './http';

const RETRY_DELAYS_MS = [1000, 2000, 4000];
const BASE_TIMEOUT_MS = 60_000;
const MIN_BYTES_PER_MS = 25;

/** A file on the phone, with the ID that its media record will have on the server. */
export type Upload = LocalFile & {
  id: string;
  purpose: Schemas['MediaPurpose'];
};

/** Copies a picked file to permanent storage, so that a queued write can upload it later. */
export async function prepareUpload(
  fileSystem: FileSystem,
  file: LocalFile,
  purpose: Upload['purpose'],
): Promise<Upload> {
  return { ...(await fileSystem.persistFile(file)), id: createUuid(), purpose };
}

async function attemptUpload(
  fileSystem: FileSystem,
  { id, purpose, contentType, size, uri }: Upload,
  onProgress: (fraction: number) => void,
) {
  const body = { id, purpose, contentType, size };
  const { url, headers } = await api.post('/uploads', { body });
  const timeoutMs = BASE_TIMEOUT_MS + Math.ceil(size / MIN_BYTES_PER_MS);
  await fileSystem.uploadFile({ uri, url, headers, timeoutMs, onProgress });
  return api.post('/uploads/{upload_id}/complete', { path: { upload_id: id } });
}

/** Uploads a file. A failure is retried three times, unless the server refused the file or the user has left. */
export async function uploadMedia(
  fileSystem: FileSystem,
  upload: Upload,
  onProgress: (fraction: number) => void = () => {},
): Promise<Schemas['MediaResponse']> {
  const userId = getUserId();
  for (const delayMs of RETRY_DELAYS_MS) {
    try {
      return await attemptUpload(fileSystem, upload, onProgress);
    } catch (error) {
      if (isRefusal(error) && error.code !== 'upload_missing') {
        throw error;
      }
      await new Promise<void>(resolve => setTimeout(resolve, delayMs));
      if (getUserId() !== userId) {
        throw error;
      }
    }
  }
  return attemptUpload(fileSystem, upload, onProgress);
}
