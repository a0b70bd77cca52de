import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import {
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  type UserCredentials,
} from 'react-native-keychain';
import { tokenStore } from '../tokenStore';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual<object>('@react-native-async-storage/async-storage/jest'),
);
jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'ThisDeviceOnly' },
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
}));

beforeEach(() => {
  let credentials: UserCredentials | false = false;
  jest
    .mocked(getGenericPassword)
    .mockImplementation(() => Promise.resolve(credentials));
  jest.mocked(setGenericPassword).mockImplementation((username, password) => {
    credentials = { username, password } as UserCredentials;
    return Promise.resolve(credentials);
  });
  jest.mocked(resetGenericPassword).mockImplementation(() => {
    credentials = false;
    return Promise.resolve(true);
  });
});

it('returns the stored token', async () => {
  await tokenStore.setToken('token');
  expect(await tokenStore.getToken()).toBe('token');
});

it('returns null after clearToken', async () => {
  await tokenStore.setToken('token');
  await tokenStore.clearToken();
  expect(await tokenStore.getToken()).toBeNull();
});

it('deletes the token of an earlier installation', async () => {
  await tokenStore.setToken('token');
  await createAsyncStorage('installation').clear();
  expect(await tokenStore.getToken()).toBeNull();
  expect(await getGenericPassword()).toBe(false);
});

it('stores the token for this device only', async () => {
  await tokenStore.setToken('token');
  expect(setGenericPassword).toHaveBeenLastCalledWith(
    'session',
    'token',
    expect.objectContaining({ accessible: 'ThisDeviceOnly' }),
  );
});

it('rejects when the keychain does not store the token', async () => {
  jest.mocked(setGenericPassword).mockResolvedValue(false);
  await expect(tokenStore.setToken('token')).rejects.toThrow('did not store');
});

it('returns null when the token cannot be decrypted', async () => {
  await tokenStore.setToken('token');
  jest
    .mocked(getGenericPassword)
    .mockRejectedValue(new Error('E_CRYPTO_FAILED'));
  expect(await tokenStore.getToken()).toBeNull();
});
