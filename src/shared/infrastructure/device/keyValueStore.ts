import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { KeyValueStore } from '@/shared/ports';

export const keyValueStore: KeyValueStore = createAsyncStorage('plomada');
