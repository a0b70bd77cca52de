import { API_URL } from '@env';
import { TurboModuleRegistry } from 'react-native';

const DEVELOPMENT_API_PORT = 8000;

type SourceCodeModule = {
  getConstants: () => { scriptURL: string };
};

/** The host that served the debug bundle: 10.0.2.2 on an emulator, the computer's address on an iPhone. */
function getMetroHostname() {
  const { scriptURL } =
    TurboModuleRegistry.getEnforcing<SourceCodeModule>(
      'SourceCode',
    ).getConstants();
  return new URL(scriptURL).hostname;
}

/** Returns the server's origin, without a trailing slash. */
export function getApiUrl(configuredUrl = API_URL) {
  if (!__DEV__ && !configuredUrl?.startsWith('https://')) {
    throw new Error(
      `API_URL must start with https:// in a release build, got "${configuredUrl}"`,
    );
  }
  return configuredUrl
    ? configuredUrl.replace(/\/+$/, '')
    : `http://${getMetroHostname()}:${DEVELOPMENT_API_PORT}`;
}
