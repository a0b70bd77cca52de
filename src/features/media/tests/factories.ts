import type { MediaPicker, PickedMedia } from '@/shared/ports';
import type { Media } from '../types';

export function buildMedia(id: string, fields: Partial<Media> = {}): Media {
  return {
    id,
    type: 'photo',
    url: `https://storage.test/${id}/full`,
    thumbnailUrl: `https://storage.test/${id}/thumbnail`,
    width: 2048,
    height: 1536,
    durationSeconds: null,
    ...fields,
  };
}

export function buildPickedMedia(
  fields: Partial<PickedMedia> = {},
): PickedMedia {
  return {
    uri: 'file:///tmp/wall.jpg',
    name: 'wall.jpg',
    contentType: 'image/jpeg',
    size: 1000,
    type: 'photo',
    width: 2048,
    height: 1536,
    durationSeconds: null,
    ...fields,
  };
}

/** A picker whose camera and gallery both give `items`, unless `overrides` replaces them. */
export function createPicker(
  items: PickedMedia[] = [buildPickedMedia()],
  overrides: Partial<MediaPicker> = {},
): MediaPicker {
  const pickItems = async () => ({ status: 'picked', items }) as const;
  return {
    captureWithCamera: jest.fn(pickItems),
    pickFromGallery: jest.fn(pickItems),
    openPermissionSettings: jest.fn(async () => {}),
    ...overrides,
  };
}
