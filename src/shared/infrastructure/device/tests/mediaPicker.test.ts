import { Platform } from 'react-native';
import {
  launchCamera,
  launchImageLibrary,
  type Asset,
} from 'react-native-image-picker';
import { PERMISSIONS, request } from 'react-native-permissions';
import { mediaPicker } from '../mediaPicker';

jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('react-native-permissions', () =>
  jest.requireActual<object>('react-native-permissions/mock'),
);

const photo: Asset = {
  uri: 'file:///tmp/a.jpg',
  fileName: 'a.jpg',
  type: 'image/jpg',
  fileSize: 900,
  width: 2048,
  height: 1536,
};

function pickAssets(assets: Asset[], maxCount = 10) {
  jest.mocked(launchImageLibrary).mockResolvedValue({ assets });
  return mediaPicker.pickFromGallery({ maxCount, shouldIncludeVideos: true });
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(request).mockResolvedValue('granted');
  jest.mocked(launchCamera).mockResolvedValue({ assets: [photo] });
});

describe('captureWithCamera', () => {
  it('returns the photo', async () => {
    expect(await mediaPicker.captureWithCamera('photo')).toEqual({
      status: 'picked',
      items: [
        {
          type: 'photo',
          uri: 'file:///tmp/a.jpg',
          name: 'a.jpg',
          contentType: 'image/jpeg',
          size: 900,
          width: 2048,
          height: 1536,
          durationSeconds: null,
        },
      ],
    });
  });

  it('limits photos to 2048 px and videos to 60 s', async () => {
    await mediaPicker.captureWithCamera('video');
    expect(launchCamera).toHaveBeenCalledWith(
      expect.objectContaining({
        maxWidth: 2048,
        maxHeight: 2048,
        durationLimit: 60,
      }),
    );
  });

  it.each([
    ['ios', PERMISSIONS.IOS.CAMERA],
    ['android', PERMISSIONS.ANDROID.CAMERA],
  ] as const)('requests the %s camera permission', async (os, permission) => {
    const platform = jest.replaceProperty(Platform, 'OS', os);
    await mediaPicker.captureWithCamera('photo');
    platform.restore();
    expect(request).toHaveBeenCalledWith(permission);
  });

  it.each(['denied', 'blocked', 'unavailable'] as const)(
    'does not open the camera when the permission is %s',
    async status => {
      jest.mocked(request).mockResolvedValue(status);
      expect(await mediaPicker.captureWithCamera('photo')).toEqual({ status });
      expect(launchCamera).not.toHaveBeenCalled();
    },
  );

  it.each([
    [{ didCancel: true }, 'cancelled'],
    [{ errorCode: 'camera_unavailable' }, 'unavailable'],
    [{ errorCode: 'permission' }, 'denied'],
    [{ errorCode: 'others' }, 'failed'],
  ] as const)('maps %j to %s', async (response, status) => {
    jest.mocked(launchCamera).mockResolvedValue(response);
    expect(await mediaPicker.captureWithCamera('photo')).toEqual({ status });
  });
});

describe('pickFromGallery', () => {
  it('requests no permission', async () => {
    await pickAssets([photo]);
    expect(request).not.toHaveBeenCalled();
  });

  it.each([
    ['image/heic', 'image/jpeg'],
    ['image/png', 'image/png'],
  ])('labels a re-encoded %s as %s', async (type, contentType) => {
    expect(await pickAssets([{ ...photo, type }])).toMatchObject({
      items: [{ contentType }],
    });
  });

  it('reports a video duration in whole seconds', async () => {
    const video = { ...photo, type: 'video/mp4', duration: 60.04 };
    expect(await pickAssets([video])).toMatchObject({
      items: [{ type: 'video', durationSeconds: 60 }],
    });
  });

  it('returns at most maxCount items', async () => {
    expect(await pickAssets([photo, photo, photo], 2)).toHaveProperty(
      'items.length',
      2,
    );
  });

  it('fails for the empty asset of a failed MP4 export', async () => {
    expect(await pickAssets([photo, {}])).toEqual({ status: 'failed' });
  });
});
