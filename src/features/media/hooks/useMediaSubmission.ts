/** The two ways in which a form's picked files reach the server. */
import { i18n } from '@/shared/i18n';
import {
  ApiError,
  isRefusal,
  prepareUpload,
  type Upload,
  uploadMedia,
} from '@/shared/infrastructure/api';
import { useWriteQueue } from '@/shared/infrastructure/queue';
import { type LocalFile, useDeviceServices } from '@/shared/ports';
import type { FormMedia, Media } from '../types';

function createLocalError(code: string, message: string) {
  return new ApiError(null, { code, message });
}

/** For a queued write: copies new files to permanent storage, and gives the record's `media` and `uploads`. */
export function usePrepareMedia(purpose: Upload['purpose']) {
  const { fileSystem } = useDeviceServices();
  const queue = useWriteQueue();

  function createUpload(file: LocalFile) {
    return prepareUpload(fileSystem, file, purpose).catch(() => {
      const message = i18n.t('common.errors.storageFull');
      throw createLocalError('storage_failed', message);
    });
  }

  function findQueuedUpload(id: string) {
    const queuedUploads = queue.getWrites().flatMap(write => write.uploads);
    return queuedUploads.find(upload => upload.id === id);
  }

  return async (items: FormMedia[]) => {
    const media: Media[] = [];
    const uploads: Upload[] = [];
    for (const { file, ...item } of items) {
      const upload = file
        ? await createUpload(file)
        : findQueuedUpload(item.id);
      media.push(upload ? { ...item, id: upload.id, url: upload.uri } : item);
      if (upload) {
        uploads.push(upload);
      }
    }
    return { media, uploads };
  };
}

/** For a write that needs a connection: uploads the new files now, and gives every item as stored. */
export function useUploadMedia(purpose: Upload['purpose']) {
  const { fileSystem } = useDeviceServices();

  function uploadFile(id: string, file: LocalFile) {
    return uploadMedia(fileSystem, { ...file, id, purpose }).catch(error => {
      throw isRefusal(error)
        ? error
        : createLocalError('upload_failed', i18n.t('media.upload.retry'));
    });
  }

  return async (items: FormMedia[]) => {
    const media: Media[] = [];
    for (const { file, ...item } of items) {
      media.push(file ? await uploadFile(item.id, file) : item);
    }
    return media;
  };
}
