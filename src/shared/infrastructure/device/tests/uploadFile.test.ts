import { uploadFile } from '../uploadFile';

jest.mock('@dr.pogodin/react-native-fs', () =>
  jest.requireActual<object>('./memoryFileSystem'),
);

function startUpload() {
  const request = {
    status: 0,
    timeout: 0,
    open: jest.fn(),
    setRequestHeader: jest.fn(),
    send: jest.fn(),
    onload: jest.fn(),
    onerror: jest.fn(),
    ontimeout: jest.fn(),
    upload: { onprogress: jest.fn() },
  };
  Object.assign(globalThis, { XMLHttpRequest: jest.fn(() => request) });
  const onProgress = jest.fn();
  const result = uploadFile({
    uri: '~/Documents/uploads/a.jpg',
    url: 'https://files.example.com/a',
    headers: { 'Content-Type': 'image/jpeg' },
    timeoutMs: 5000,
    onProgress,
  });
  return { request, onProgress, result };
}

it('sends the file of the current container as the body of a PUT', () => {
  const { request } = startUpload();
  expect(request.open).toHaveBeenCalledWith(
    'PUT',
    'https://files.example.com/a',
  );
  expect(request.setRequestHeader).toHaveBeenCalledWith(
    'Content-Type',
    'image/jpeg',
  );
  expect(request.send).toHaveBeenCalledWith({
    uri: 'file:///container/Documents/uploads/a.jpg',
  });
});

it('reports progress as a fraction', () => {
  const { request, onProgress } = startUpload();
  request.upload.onprogress({ loaded: 25, total: 100 });
  expect(onProgress).toHaveBeenCalledWith(0.25);
});

it('resolves for a 2xx status', async () => {
  const { request, result } = startUpload();
  request.status = 204;
  request.onload();
  await expect(result).resolves.toBeUndefined();
});

it('rejects for an HTTP error', async () => {
  const { request, result } = startUpload();
  request.status = 403;
  request.onload();
  await expect(result).rejects.toThrow('HTTP 403');
});

it('rejects for a network error', async () => {
  const { request, result } = startUpload();
  request.onerror();
  await expect(result).rejects.toThrow('network error');
});

it('rejects after timeoutMs', async () => {
  const { request, result } = startUpload();
  expect(request.timeout).toBe(5000);
  request.ontimeout();
  await expect(result).rejects.toThrow('timed out');
});
