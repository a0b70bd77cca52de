import {
  MAX_PHOTO_EDGE_PX,
  type MediaPicker,
  type PickedMedia,
} from '@/shared/ports';
import { getPreviewState, setPreviewState } from '../previewState';
import { chooseFiles, createLocalFile, resizeToJpeg } from './browserFiles';
import { drawWall } from './drawWall';

async function readPhoto(source: ImageBitmapSource): Promise<PickedMedia> {
  const { blob, ...dimensions } = await resizeToJpeg(source, MAX_PHOTO_EDGE_PX);
  return {
    ...createLocalFile(blob, `${crypto.randomUUID()}.jpg`),
    ...dimensions,
    type: 'photo',
    durationSeconds: null,
  };
}

async function readVideo(file: File): Promise<PickedMedia> {
  const localFile = createLocalFile(file, file.name);
  const video = document.createElement('video');
  await new Promise((resolve, reject) => {
    video.onloadedmetadata = resolve;
    video.onerror = reject;
    video.src = localFile.uri;
  });
  return {
    ...localFile,
    type: 'video',
    width: video.videoWidth,
    height: video.videoHeight,
    durationSeconds: video.duration,
  };
}

async function pickFiles(accept: string, maxCount: number) {
  const files = await chooseFiles({ accept, multiple: maxCount > 1 });
  if (files.length === 0) {
    return { status: 'cancelled' } as const;
  }
  try {
    const items = await Promise.all(
      files
        .slice(0, maxCount)
        .map(file =>
          file.type.startsWith('video/') ? readVideo(file) : readPhoto(file),
        ),
    );
    return { status: 'picked', items } as const;
  } catch {
    return { status: 'failed' } as const;
  }
}

export const mediaPicker: MediaPicker = {
  /** A photo is generated; a recording is a file that the user chooses. */
  async captureWithCamera(type) {
    const permission = getPreviewState('cameraPermission');
    if (permission !== 'granted') {
      return { status: permission };
    }
    return type === 'photo'
      ? { status: 'picked', items: [await readPhoto(drawWall())] }
      : pickFiles('video/*', 1);
  },

  pickFromGallery: ({ maxCount, shouldIncludeVideos }) =>
    pickFiles(shouldIncludeVideos ? 'image/*,video/*' : 'image/*', maxCount),

  /** Behaves as if the user had allowed the camera in the phone's settings. */
  openPermissionSettings: async () =>
    setPreviewState('cameraPermission', 'granted'),
};
