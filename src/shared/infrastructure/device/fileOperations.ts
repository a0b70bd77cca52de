import {
  downloadFile,
  exists,
  mkdir,
  moveFile,
  unlink,
} from '@dr.pogodin/react-native-fs';
import { v4 as createUuid } from 'uuid';

const DOWNLOAD_TIMEOUT_MS = 15_000;

/** Deletes a file or a directory tree. `unlink` alone rejects for a missing path. */
export async function deletePath(path: string) {
  if (await exists(path)) {
    await unlink(path);
  }
}

function requestDownload(fromUrl: string, toFile: string) {
  return new Promise<{ statusCode: number }>((resolve, reject) => {
    downloadFile({
      fromUrl,
      toFile,
      cacheable: false,
      connectionTimeout: DOWNLOAD_TIMEOUT_MS,
      readTimeout: DOWNLOAD_TIMEOUT_MS,
      // On iOS an interrupted download calls `resumable` and leaves its promise pending.
      resumable: () => reject(new Error('The download was interrupted')),
    }).promise.then(resolve, reject);
  });
}

/** Downloads through a temporary file, so that `fileName` never holds a partial download. */
export async function downloadToDirectory(
  url: string,
  directory: string,
  fileName: string,
) {
  const path = `${directory}/${fileName}`;
  const temporaryPath = `${directory}/${createUuid()}.part`;
  await mkdir(directory);
  try {
    const { statusCode } = await requestDownload(url, temporaryPath);
    if (statusCode !== 200) {
      throw new Error(`Download of ${fileName} returned HTTP ${statusCode}`);
    }
    await deletePath(path);
    await moveFile(temporaryPath, path);
    return path;
  } finally {
    await deletePath(temporaryPath);
  }
}
