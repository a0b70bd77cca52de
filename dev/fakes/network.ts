import type { NetworkMonitor } from '@/shared/ports';
import { getPreviewState } from '../previewState';

const CHANGE_EVENTS = ['online', 'offline', 'storage'];

export function isOnline() {
  return navigator.onLine && !getPreviewState('isAirplaneModeOn');
}

export const network: NetworkMonitor = {
  subscribe(listener) {
    let wasOnline = isOnline();
    listener(wasOnline);

    function reportChange() {
      if (isOnline() !== wasOnline) {
        wasOnline = isOnline();
        listener(wasOnline);
      }
    }

    const controller = new AbortController();
    for (const type of CHANGE_EVENTS) {
      window.addEventListener(type, reportChange, {
        signal: controller.signal,
      });
    }
    return () => controller.abort();
  },
};
