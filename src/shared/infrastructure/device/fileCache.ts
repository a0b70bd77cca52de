import {
  CachesDirectoryPath,
  exists,
  readDir,
  touch,
} from '@dr.pogodin/react-native-fs';
import { v5 as createNameUuid } from 'uuid';
import { deletePath, downloadToDirectory } from './fileOperations';
import { convertPathToUri, getExtension } from './filePaths';

export const MAX_CACHE_BYTES = 200 * 1024 * 1024;
const DOWNLOADS_PER_EVICTION = 20;

const CACHE_DIRECTORY = `${CachesDirectoryPath}/media`;
const FILE_NAME_NAMESPACE = '7d0c1f0e-5b1a-4c55-9a3e-2f6f1d8b4c21';

/** Stores downloads by key, and evicts the least recently used ones above `MAX_CACHE_BYTES`. */
export function createFileCache() {
  const pendingUris = new Map<string, Promise<string>>();
  let downloadCount = 0;

  async function loadFile(cacheKey: string, url: string) {
    // The iOS video player infers the format from the extension.
    const fileName =
      createNameUuid(cacheKey, FILE_NAME_NAMESPACE) + getExtension(url);
    const path = `${CACHE_DIRECTORY}/${fileName}`;

    if (await exists(path)) {
      await touch(path, new Date());
    } else {
      await downloadToDirectory(url, CACHE_DIRECTORY, fileName);
      if (downloadCount++ % DOWNLOADS_PER_EVICTION === 0) {
        await evictLeastRecentlyUsed();
      }
    }
    return convertPathToUri(path);
  }

  function getFile(cacheKey: string, url: string) {
    const pendingUri =
      pendingUris.get(cacheKey) ??
      loadFile(cacheKey, url).finally(() => pendingUris.delete(cacheKey));
    pendingUris.set(cacheKey, pendingUri);
    return pendingUri;
  }

  return { getFile, clear: () => deletePath(CACHE_DIRECTORY) };
}

async function evictLeastRecentlyUsed() {
  const files = await readDir(CACHE_DIRECTORY);
  files.sort((first, second) => Number(second.mtime) - Number(first.mtime));

  let totalBytes = 0;
  for (const file of files) {
    totalBytes += file.size;
    if (totalBytes > MAX_CACHE_BYTES) {
      await deletePath(file.path);
    }
  }
}
