import { createStore, useStore } from '@/shared/createStore';
import { getDeviceLanguage, i18n, type Language } from '@/shared/i18n';
import { type KeyValueStore, useDeviceServices } from '@/shared/ports';

const PREFERENCES_KEY = 'preferences';

/** Settings of this phone, whoever is signed in. */
export type Preferences = {
  language: Language | 'system';
  theme: 'light' | 'dark' | 'system';
};

const DEFAULT_PREFERENCES: Preferences = {
  language: 'system',
  theme: 'system',
};

export const preferencesStore = createStore(DEFAULT_PREFERENCES);

async function applyPreferences(preferences: Preferences) {
  preferencesStore.setValue(preferences);
  const { language } = preferences;
  await i18n.changeLanguage(
    language === 'system' ? getDeviceLanguage() : language,
  );
}

export async function restorePreferences(store: KeyValueStore) {
  const json = (await store.getItem(PREFERENCES_KEY)) ?? '{}';
  const stored = JSON.parse(json) as Partial<Preferences>;
  await applyPreferences({ ...DEFAULT_PREFERENCES, ...stored });
}

export function usePreferences() {
  const { keyValueStore } = useDeviceServices();
  const preferences = useStore(preferencesStore);

  async function updatePreferences(changes: Partial<Preferences>) {
    const updated = { ...preferences, ...changes };
    await applyPreferences(updated);
    await keyValueStore.setItem(PREFERENCES_KEY, JSON.stringify(updated));
  }

  return { preferences, updatePreferences };
}
