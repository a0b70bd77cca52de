import {
  CachesDirectoryPath,
  copyFile,
  DocumentDirectoryPath,
  mkdir,
} from '@dr.pogodin/react-native-fs';
import { v4 as createUuid } from 'uuid';
import type { FileSystem } from '@/shared/ports';
import { createFileCache } from './fileCache';
import { deletePath, downloadToDirectory } from './fileOperations';
import {
  convertPathToPersistentUri,
  convertPathToUri,
  convertUriToPath,
  getExtension,
} from './filePaths';
import { uploadFile } from './uploadFile';

const PERSISTED_DIRECTORY = `${DocumentDirectoryPath}/uploads`;
// react-native-share's Android FileProvider exposes the cache directory only.
const DOWNLOAD_DIRECTORY = `${CachesDirectoryPath}/downloads`;

const fileCache = createFileCache();

export const fileSystem: FileSystem = {
  async persistFile(file) {
    const path = `${PERSISTED_DIRECTORY}/${createUuid()}${getExtension(file.uri)}`;
    await mkdir(PERSISTED_DIRECTORY);
    await copyFile(convertUriToPath(file.uri), path);
    return { ...file, uri: convertPathToPersistentUri(path) };
  },

  deleteFile: uri => deletePath(convertUriToPath(uri)),

  uploadFile,

  async downloadFile(url, name) {
    const fileName = name.replace(/[/\\:*?"<>|#%]/g, '-');
    return convertPathToUri(
      await downloadToDirectory(url, DOWNLOAD_DIRECTORY, fileName),
    );
  },

  getCachedFile: fileCache.getFile,

  async clearCache() {
    await Promise.all([fileCache.clear(), deletePath(DOWNLOAD_DIRECTORY)]);
  },
};
