import { View } from 'react-native';
import { createStore } from '@/shared/createStore';
import type { DeviceServices, KeyValueStore } from '@/shared/ports';

export function createMemoryStore(): KeyValueStore {
  const values = new Map<string, string>();
  return {
    getItem: async key => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async key => void values.delete(key),
    getAllKeys: async () => [...values.keys()],
  };
}

/** Device services for Jest. Pickers are cancelled unless a test overrides them. */
export function createMemoryServices(isOnline: boolean) {
  const onlineStore = createStore(isOnline);
  let token: string | null = null;

  const services: DeviceServices = {
    keyValueStore: createMemoryStore(),
    tokenStore: {
      getToken: async () => token,
      setToken: async nextToken => void (token = nextToken),
      clearToken: async () => void (token = null),
    },
    network: {
      subscribe(listener) {
        listener(onlineStore.getValue());
        return onlineStore.subscribe(() => listener(onlineStore.getValue()));
      },
    },
    clipboard: { copyText: jest.fn() },
    shareSheet: {
      shareText: jest.fn(async () => {}),
      shareFile: jest.fn(async () => {}),
    },
    fileSystem: {
      persistFile: async file => file,
      deleteFile: jest.fn(async () => {}),
      uploadFile: jest.fn(async () => {}),
      downloadFile: jest.fn(async (_url, name) => `file:///cache/${name}`),
      getCachedFile: async (_cacheKey, url) => url,
      clearCache: jest.fn(async () => {}),
    },
    documentPicker: { pickCsvFile: async () => null },
    mediaPicker: {
      captureWithCamera: async () => ({ status: 'cancelled' }),
      pickFromGallery: async () => ({ status: 'cancelled' }),
      openPermissionSettings: jest.fn(async () => {}),
    },
    notifier: {
      requestPermission: async () => true,
      showNotification: jest.fn(async () => {}),
      clearNotifications: jest.fn(async () => {}),
      subscribeToPresses: () => () => {},
    },
    DatePicker: props => <View testID="date-picker" {...props} />,
    VideoPlayer: props => <View testID="video-player" {...props} />,
  };
  return { services, onlineStore };
}
