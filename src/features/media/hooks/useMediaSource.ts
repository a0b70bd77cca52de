import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import {
  MAX_VIDEO_DURATION_SECONDS,
  type MediaPickerResult,
  type PickedMedia,
  useDeviceServices,
} from '@/shared/ports';
import type { FormMedia, Media, MediaKind } from '../types';

type CameraProblem = 'denied' | 'blocked' | 'unavailable';

type Options = {
  kind: MediaKind;
  maxCount: number;
  /** How many of `maxCount` are taken. */
  usedCount: number;
  onPick: (items: FormMedia[]) => void;
};

function toFormMedia(picked: PickedMedia): FormMedia {
  const { type, width, height, durationSeconds, ...file } = picked;
  return {
    id: createUuid(),
    type,
    url: file.uri,
    thumbnailUrl: null,
    width,
    height,
    durationSeconds: durationSeconds && Math.floor(durationSeconds),
    file,
  };
}

function isTooLong({ durationSeconds }: Media): boolean {
  return (durationSeconds ?? 0) > MAX_VIDEO_DURATION_SECONDS;
}

/** The camera and the gallery, with the limits and the reason why nothing was added. */
export function useMediaSource({ kind, maxCount, usedCount, onPick }: Options) {
  const { t } = useTranslation();
  const { mediaPicker } = useDeviceServices();
  const [error, setError] = useState<string>();
  const [cameraProblem, setCameraProblem] = useState<CameraProblem>();

  function addItems(items: FormMedia[]) {
    const acceptedItems = items.filter(
      item => !isTooLong(item) && (kind === 'any' || item.type === kind),
    );
    if (items.some(isTooLong)) {
      setError(
        t('media.errors.videoTooLong', { limit: MAX_VIDEO_DURATION_SECONDS }),
      );
    } else if (acceptedItems.length < items.length) {
      setError(t('media.errors.videoRequired'));
    }
    if (acceptedItems.length > 0) {
      onPick(acceptedItems);
    }
  }

  async function runPicker(openPicker: () => Promise<MediaPickerResult>) {
    setCameraProblem(undefined);
    if (usedCount >= maxCount) {
      setError(t('media.errors.limitReached', { count: maxCount }));
      return;
    }
    setError(undefined);
    const result = await openPicker();
    if (result.status === 'picked') {
      addItems(result.items.map(toFormMedia));
    } else if (result.status === 'failed') {
      setError(t('media.errors.unreadable'));
    } else if (result.status !== 'cancelled') {
      setCameraProblem(result.status);
    }
  }

  return {
    error,
    cameraProblem,
    clearError: () => setError(undefined),
    dismissCameraProblem: () => setCameraProblem(undefined),
    openCamera: (type: Media['type']) =>
      runPicker(() => mediaPicker.captureWithCamera(type)),
    openGallery: () =>
      runPicker(() =>
        mediaPicker.pickFromGallery({
          maxCount: maxCount - usedCount,
          shouldIncludeVideos: kind !== 'photo',
        }),
      ),
  };
}

export type MediaSource = ReturnType<typeof useMediaSource>;
