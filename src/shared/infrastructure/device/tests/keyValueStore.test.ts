import { keyValueStore } from '../keyValueStore';
import { tokenStore } from '../tokenStore';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual<object>('@react-native-async-storage/async-storage/jest'),
);
jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {},
  setGenericPassword: () => Promise.resolve({}),
}));

it("lists its own keys and not the token store's installation marker", async () => {
  await tokenStore.setToken('token');
  await keyValueStore.setItem('language', 'es');
  expect(await keyValueStore.getAllKeys()).toEqual(['language']);
});
