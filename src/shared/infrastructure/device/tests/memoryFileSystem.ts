/** Stands in for react-native-fs, with the iOS implementation's rejections. */
import type { DownloadFileOptionsT } from '@dr.pogodin/react-native-fs';

type StoredFile = { size: number; mtime: Date };

export const CachesDirectoryPath = '/container/Caches';
export const DocumentDirectoryPath = '/container/Documents';
export const files = new Map<string, StoredFile>();

export function addFile(path: string, size = 1, mtime = new Date()) {
  files.set(path, { size, mtime });
}

function getFile(path: string) {
  const file = files.get(path);
  if (!file) {
    throw new Error(`ENOENT: ${path}`);
  }
  return file;
}

function listPaths(root: string) {
  return [...files.keys()].filter(
    path => path === root || path.startsWith(`${root}/`),
  );
}

export const mkdir = jest.fn(() => Promise.resolve());

export function exists(path: string) {
  return Promise.resolve(listPaths(path).length > 0);
}

export async function unlink(path: string) {
  if (!(await exists(path))) {
    throw new Error(`ENOENT: ${path}`);
  }
  listPaths(path).forEach(filePath => files.delete(filePath));
}

export async function copyFile(source: string, destination: string) {
  if (await exists(destination)) {
    throw new Error(`EEXIST: ${destination}`);
  }
  files.set(destination, getFile(source));
}

export async function moveFile(source: string, destination: string) {
  await copyFile(source, destination);
  await unlink(source);
}

export function stat(path: string) {
  return Promise.resolve(getFile(path));
}

export function touch(path: string, mtime: Date) {
  return Promise.resolve(addFile(path, getFile(path).size, mtime));
}

export function readDir(directory: string) {
  return Promise.resolve(
    listPaths(directory).map(path => ({ path, ...getFile(path) })),
  );
}

export const downloadFile = jest.fn<
  { promise: Promise<{ statusCode: number }> },
  [DownloadFileOptionsT]
>();

export function resetFileSystem() {
  files.clear();
  downloadFile.mockReset().mockImplementation(({ toFile }) => {
    addFile(toFile);
    return { promise: Promise.resolve({ statusCode: 200 }) };
  });
}
