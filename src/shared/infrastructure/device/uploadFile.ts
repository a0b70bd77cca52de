import type { UploadRequest } from '@/shared/ports';
import { resolveUri } from './filePaths';

/** React Native's XMLHttpRequest reads a `{ uri }` body natively. Android requires a Content-Type header. */
export function uploadFile({
  uri,
  url,
  headers,
  timeoutMs,
  onProgress,
}: UploadRequest) {
  return new Promise<void>((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open('PUT', url);
    request.timeout = timeoutMs;
    for (const [name, value] of Object.entries(headers)) {
      request.setRequestHeader(name, value);
    }
    request.upload.onprogress = event => onProgress(event.loaded / event.total);
    request.onload = () =>
      request.status >= 200 && request.status < 300
        ? resolve()
        : reject(new Error(`Upload returned HTTP ${request.status}`));
    request.onerror = () => reject(new Error('Upload failed: network error'));
    request.ontimeout = () =>
      reject(new Error(`Upload timed out after ${timeoutMs} ms`));
    request.send({ uri: resolveUri(uri) });
  });
}
