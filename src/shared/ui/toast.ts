import { AccessibilityInfo } from 'react-native';
import { createStore } from '@/shared/createStore';

export type Toast = {
  message: string;
  isError?: boolean;
  action?: { label: string; onPress: () => void };
};

export const toastStore = createStore<Toast | null>(null);

/** Shows brief feedback over whichever screen is in front. */
export function showToast(message: string, options?: Omit<Toast, 'message'>) {
  toastStore.setValue({ message, ...options });
  AccessibilityInfo.announceForAccessibility(message);
}
