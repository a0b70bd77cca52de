import { Platform } from 'react-native';
import {
  launchCamera,
  launchImageLibrary,
  type Asset,
  type ErrorCode,
  type ImagePickerResponse,
} from 'react-native-image-picker';
import { openSettings, PERMISSIONS, request } from 'react-native-permissions';
import {
  MAX_PHOTO_EDGE_PX,
  MAX_VIDEO_DURATION_SECONDS,
  type MediaPicker,
  type MediaPickerResult,
  type PickedMedia,
} from '@/shared/ports';

const OUTPUT_OPTIONS = {
  maxWidth: MAX_PHOTO_EDGE_PX,
  maxHeight: MAX_PHOTO_EDGE_PX,
  // A quality below 1 makes both platforms re-encode every photo, HEIC included.
  quality: 0.8,
  formatAsMp4: true,
  assetRepresentationMode: 'compatible',
} as const;

const STATUS_BY_ERROR_CODE = {
  camera_unavailable: 'unavailable',
  permission: 'denied',
  others: 'failed',
} as const satisfies Record<ErrorCode, MediaPickerResult['status']>;

/** Returns null for an asset that the library could not read or convert. */
function convertAsset(asset: Asset): PickedMedia | null {
  const { uri, type, fileName, fileSize, width, height, duration } = asset;
  if (!uri || !type || !fileName || !fileSize || !width || !height) {
    return null;
  }
  const file = { uri, name: fileName, size: fileSize, width, height };

  if (type.startsWith('video/')) {
    // A recording that stops at `durationLimit` exceeds it by a few frames.
    const durationSeconds = Math.floor(duration ?? 0);
    return { ...file, type: 'video', contentType: type, durationSeconds };
  }
  // A re-encoded JPEG is reported as `image/jpg` on iOS, and with its original type on Android.
  const contentType = type === 'image/png' ? type : 'image/jpeg';
  return { ...file, type: 'photo', contentType, durationSeconds: null };
}

function convertResponse(
  { didCancel, errorCode, assets = [] }: ImagePickerResponse,
  maxCount: number,
): MediaPickerResult {
  if (didCancel) {
    return { status: 'cancelled' };
  }
  if (errorCode) {
    return { status: STATUS_BY_ERROR_CODE[errorCode] };
  }
  // Android's fallback document picker ignores `selectionLimit`.
  const items = assets.slice(0, maxCount).map(convertAsset);
  return items.length > 0 && items.every(item => item !== null)
    ? { status: 'picked', items }
    : { status: 'failed' };
}

export const mediaPicker: MediaPicker = {
  async captureWithCamera(type) {
    const permission = await request(
      Platform.OS === 'ios'
        ? PERMISSIONS.IOS.CAMERA
        : PERMISSIONS.ANDROID.CAMERA,
    );
    if (permission !== 'granted' && permission !== 'limited') {
      return { status: permission };
    }
    const response = await launchCamera({
      ...OUTPUT_OPTIONS,
      mediaType: type,
      durationLimit: MAX_VIDEO_DURATION_SECONDS,
      presentationStyle: 'fullScreen',
    });
    return convertResponse(response, 1);
  },

  // The system photo picker needs no permission on either platform.
  async pickFromGallery({ maxCount, shouldIncludeVideos }) {
    const response = await launchImageLibrary({
      ...OUTPUT_OPTIONS,
      mediaType: shouldIncludeVideos ? 'mixed' : 'photo',
      selectionLimit: maxCount,
    });
    return convertResponse(response, maxCount);
  },

  openPermissionSettings: () => openSettings('application'),
};
