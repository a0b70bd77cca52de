import { Platform } from 'react-native';
import { fileSystem } from '../fileSystem';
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

const PDF_URL = 'https://files.example.com/1.pdf?signature=a';
const photo = {
  uri: 'file:///tmp/wall%201.jpg',
  name: 'wall 1.jpg',
  contentType: 'image/jpeg',
  size: 1,
};

beforeEach(resetFileSystem);
afterEach(() => jest.restoreAllMocks());

describe('persistFile', () => {
  beforeEach(() => addFile('/tmp/wall 1.jpg'));

  it('returns a URI without the container path on iOS', async () => {
    const { uri } = await fileSystem.persistFile(photo);
    expect(uri).toMatch(/^~\/Documents\/uploads\/[\w-]+\.jpg$/);
  });

  it('returns a file URI on Android', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    const { uri } = await fileSystem.persistFile(photo);
    expect(uri).toMatch(/^file:\/\/\/container\/Documents\/uploads\//);
  });

  it('rejects when the source file is missing', async () => {
    files.clear();
    await expect(fileSystem.persistFile(photo)).rejects.toThrow('ENOENT');
  });
});

describe('deleteFile', () => {
  it('deletes a persisted file from the current container', async () => {
    addFile('/container/Documents/uploads/a.jpg');
    await fileSystem.deleteFile('~/Documents/uploads/a.jpg');
    expect(files.size).toBe(0);
  });

  it('resolves for a missing file', async () => {
    await expect(
      fileSystem.deleteFile('~/Documents/uploads/a.jpg'),
    ).resolves.toBeUndefined();
  });
});

describe('downloadFile', () => {
  it('returns an encoded URI without the path separators of the name', async () => {
    const uri = await fileSystem.downloadFile(PDF_URL, 'Baño 2027/4.pdf');
    expect(uri).toBe(
      'file:///container/Caches/downloads/Ba%C3%B1o%202027-4.pdf',
    );
  });

  it('replaces an earlier download of the same name', async () => {
    addFile('/container/Caches/downloads/a.pdf', 99);
    await fileSystem.downloadFile(PDF_URL, 'a.pdf');
    expect(files.get('/container/Caches/downloads/a.pdf')?.size).toBe(1);
  });

  it('rejects for an HTTP error, which the library resolves', async () => {
    downloadFile.mockReturnValue({
      promise: Promise.resolve({ statusCode: 403 }),
    });
    await expect(fileSystem.downloadFile(PDF_URL, 'a.pdf')).rejects.toThrow(
      'HTTP 403',
    );
  });

  it('leaves no partial file after a failure', async () => {
    downloadFile.mockImplementation(({ toFile }) => {
      addFile(toFile);
      return { promise: Promise.reject(new Error('timeout')) };
    });
    await expect(fileSystem.downloadFile(PDF_URL, 'a.pdf')).rejects.toThrow(
      'timeout',
    );
    expect(files.size).toBe(0);
  });

  it('rejects when iOS reports the download as resumable', async () => {
    downloadFile.mockImplementation(({ resumable }) => {
      resumable?.({ jobId: 1 });
      return { promise: new Promise(() => {}) };
    });
    await expect(fileSystem.downloadFile(PDF_URL, 'a.pdf')).rejects.toThrow(
      'interrupted',
    );
  });
});

test('clearCache deletes downloads and cached files but no persisted file', async () => {
  addFile('/container/Documents/uploads/a.jpg');
  await fileSystem.downloadFile(PDF_URL, 'a.pdf');
  await fileSystem.getCachedFile('key', PDF_URL);
  await fileSystem.clearCache();
  expect([...files.keys()]).toEqual(['/container/Documents/uploads/a.jpg']);
});
