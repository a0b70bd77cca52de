import { TurboModuleRegistry } from 'react-native';
import { getApiUrl } from '../config';

afterEach(() => {
  Object.assign(globalThis, { __DEV__: true });
  jest.restoreAllMocks();
});

it("defaults to Metro's host in a debug build", () => {
  jest.spyOn(TurboModuleRegistry, 'getEnforcing').mockReturnValue({
    getConstants: () => ({ scriptURL: 'http://10.0.2.2:8081/index.bundle' }),
  });
  expect(getApiUrl('')).toBe('http://10.0.2.2:8000');
});

it('accepts http in a debug build', () => {
  expect(getApiUrl('http://localhost:9000')).toBe('http://localhost:9000');
});

it('removes a trailing slash', () => {
  Object.assign(globalThis, { __DEV__: false });
  expect(getApiUrl('https://api.example.com/')).toBe('https://api.example.com');
});

it.each(['', 'http://api.example.com'])(
  'rejects "%s" in a release build',
  url => {
    Object.assign(globalThis, { __DEV__: false });
    expect(() => getApiUrl(url)).toThrow('must start with https://');
  },
);
