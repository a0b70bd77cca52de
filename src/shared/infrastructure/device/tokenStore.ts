import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type { TokenStore } from '@/shared/ports';

const service = 'com.plomada.app.session';

// The iOS keychain survives an uninstall and this database does not, so a token without the marker
// belongs to an earlier installation.
const installationStorage = createAsyncStorage('installation');
const MARKER_KEY = 'hasStoredToken';

async function clearToken() {
  await resetGenericPassword({ service });
}

export const tokenStore: TokenStore = {
  async getToken() {
    if ((await installationStorage.getItem(MARKER_KEY)) === null) {
      await clearToken();
      return null;
    }
    // Android rejects when its Keystore has lost the key. Signing in again replaces the token.
    const credentials = await getGenericPassword({ service }).catch(() => null);
    return credentials ? credentials.password : null;
  },

  async setToken(token) {
    const result = await setGenericPassword('session', token, {
      service,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
    if (!result) {
      throw new Error(`The keychain did not store the token for ${service}`);
    }
    await installationStorage.setItem(MARKER_KEY, 'true');
  },

  clearToken,
};
