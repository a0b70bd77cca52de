import type { LocalFile } from '@/shared/ports';

const JPEG_QUALITY = 0.8;

/** Opens the browser's file chooser. Resolves to an empty array when the user cancels. */
export function chooseFiles(options: { accept: string; multiple: boolean }) {
  const input = Object.assign(document.createElement('input'), options, {
    type: 'file',
    hidden: true,
  });
  return new Promise<File[]>(resolve => {
    input.onchange = input.oncancel = () => {
      input.remove();
      resolve(Array.from(input.files ?? []));
    };
    document.body.appendChild(input).click();
  });
}

export function createLocalFile(blob: Blob, name: string): LocalFile {
  const uri = URL.createObjectURL(blob);
  return { uri, name, contentType: blob.type, size: blob.size };
}

export async function resizeToJpeg(
  source: ImageBitmapSource,
  maxEdgePx: number,
) {
  const bitmap = await createImageBitmap(source);
  const scale = Math.min(1, maxEdgePx / Math.max(bitmap.width, bitmap.height));
  const width = Math.round(bitmap.width * scale);
  const height = Math.round(bitmap.height * scale);
  const canvas = new OffscreenCanvas(width, height);
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0, width, height);
  const blob = await canvas.convertToBlob({
    type: 'image/jpeg',
    quality: JPEG_QUALITY,
  });
  return { blob, width, height };
}
