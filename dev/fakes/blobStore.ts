/**
 * Keeps blobs across page reloads, in the Cache API. A stored blob's URI is `<data URI>#<ID>`. The
 * data URI is a thumbnail, so <Image> can show it and it fits in localStorage with the write queue.
 */
import { resizeToJpeg } from './browserFiles';

const CACHE_NAME = 'persisted-files';
const THUMBNAIL_EDGE_PX = 480;

function getCacheKey(uri: string) {
  return `/${CACHE_NAME}/${uri.split('#')[1]}`;
}

async function createThumbnailUri(image: Blob) {
  const { blob } = await resizeToJpeg(image, THUMBNAIL_EDGE_PX);
  return new Promise<string>(resolve => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result as string);
    reader.readAsDataURL(blob);
  });
}

export async function storeBlob(blob: Blob) {
  const dataUri = blob.type.startsWith('image/')
    ? await createThumbnailUri(blob)
    : 'data:,';
  const uri = `${dataUri}#${crypto.randomUUID()}`;
  const cache = await caches.open(CACHE_NAME);
  await cache.put(getCacheKey(uri), new Response(blob));
  return uri;
}

export function isStoredBlobUri(uri: string) {
  return uri.startsWith('data:');
}

/** Reads a URI from `storeBlob` or a blob URL. */
export async function readBlob(uri: string) {
  const response = isStoredBlobUri(uri)
    ? await caches.match(getCacheKey(uri))
    : await fetch(uri);
  if (!response) {
    throw new Error(`No blob is stored under ${getCacheKey(uri)}`);
  }
  return response.blob();
}

export async function deleteBlob(uri: string) {
  const cache = await caches.open(CACHE_NAME);
  await cache.delete(getCacheKey(uri));
}
