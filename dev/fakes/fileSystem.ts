import axios from 'axios';
import type { FileSystem } from '@/shared/ports';
import { deleteBlob, readBlob, storeBlob } from './blobStore';

export const fileSystem: FileSystem = {
  async persistFile(file) {
    return { ...file, uri: await storeBlob(await readBlob(file.uri)) };
  },

  deleteFile: deleteBlob,

  async uploadFile({ uri, url, headers, timeoutMs, onProgress }) {
    await axios.put(url, await readBlob(uri), {
      headers,
      timeout: timeoutMs,
      onUploadProgress: event => onProgress(event.progress ?? 0),
    });
  },

  async downloadFile(url) {
    const response = await axios.get<Blob>(url, { responseType: 'blob' });
    return URL.createObjectURL(response.data);
  },

  // The browser's own HTTP cache stands in for the phone's file cache.
  getCachedFile: async (_cacheKey, url) => url,
  clearCache: async () => {},
};
