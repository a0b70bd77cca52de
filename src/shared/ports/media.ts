import type { LocalFile } from './files';

export const MAX_PHOTO_EDGE_PX = 2048;
export const MAX_VIDEO_DURATION_SECONDS = 60;

export type MediaType = 'photo' | 'video';

/** A photo is a JPEG (or a PNG from the gallery) of at most `MAX_PHOTO_EDGE_PX` on its long edge. */
export type PickedMedia = LocalFile & {
  type: MediaType;
  width: number;
  height: number;
  durationSeconds: number | null;
};

export type MediaPickerResult =
  | { status: 'picked'; items: PickedMedia[] }
  /** `denied` can be requested again; `blocked` changes only in the phone's settings. */
  | { status: 'cancelled' | 'denied' | 'blocked' | 'unavailable' | 'failed' };

export type MediaPicker = {
  captureWithCamera: (type: MediaType) => Promise<MediaPickerResult>;
  pickFromGallery: (options: {
    maxCount: number;
    shouldIncludeVideos: boolean;
  }) => Promise<MediaPickerResult>;
  openPermissionSettings: () => Promise<void>;
};

/** The player fills its parent and shows the platform's controls. */
export type VideoPlayerProps = {
  uri: string;
  isPaused: boolean;
  accessibilityLabel: string;
  onError: () => void;
};
