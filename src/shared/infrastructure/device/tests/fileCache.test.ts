import { createFileCache, MAX_CACHE_BYTES } from '../fileCache';
import { convertUriToPath } from '../filePaths';
import {
  addFile,
  downloadFile,
  files,
  resetFileSystem,
} from './memoryFileSystem';

jest.mock('@dr.pogodin/react-native-fs', () =>
  jest.requireActual<object>('./memoryFileSystem'),
);
jest.mock('uuid', () => ({
  v4: () => Math.random().toString(36).slice(2),
  v5: (name: string) => name,
}));

const PHOTO_URL = 'https://files.example.com/1.jpg';

beforeEach(resetFileSystem);

it('reuses the file when only the URL signature changes', async () => {
  const cache = createFileCache();
  const uri = await cache.getFile('key', `${PHOTO_URL}?signature=a.b`);
  expect(await cache.getFile('key', `${PHOTO_URL}?signature=c.d`)).toBe(uri);
  expect(downloadFile).toHaveBeenCalledTimes(1);
});

it('downloads once for concurrent requests', async () => {
  const cache = createFileCache();
  await Promise.all([
    cache.getFile('key', PHOTO_URL),
    cache.getFile('key', PHOTO_URL),
  ]);
  expect(downloadFile).toHaveBeenCalledTimes(1);
});

it('downloads again after a failure', async () => {
  const cache = createFileCache();
  downloadFile.mockReturnValueOnce({
    promise: Promise.resolve({ statusCode: 500 }),
  });
  await expect(cache.getFile('key', PHOTO_URL)).rejects.toThrow('HTTP 500');
  await expect(cache.getFile('key', PHOTO_URL)).resolves.toMatch(/\.jpg$/);
});

it('evicts the least recently used file above the size limit', async () => {
  const cache = createFileCache();
  const reusedPath = convertUriToPath(await cache.getFile('reused', PHOTO_URL));
  const unusedPath = convertUriToPath(await cache.getFile('unused', PHOTO_URL));
  addFile(reusedPath, MAX_CACHE_BYTES / 2, new Date(1000));
  addFile(unusedPath, MAX_CACHE_BYTES / 2, new Date(2000));
  await cache.getFile('reused', PHOTO_URL);

  await createFileCache().getFile('new', PHOTO_URL);

  expect(files.has(reusedPath)).toBe(true);
  expect(files.has(unusedPath)).toBe(false);
});
