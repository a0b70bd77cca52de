import type { LocalNotification, Notifier } from '@/shared/ports';

const BANNER_DURATION_MS = 4000;

const pressListeners = new Set<(data: LocalNotification['data']) => void>();

function createTextElement(tagName: string, textContent: string) {
  return Object.assign(document.createElement(tagName), { textContent });
}

function removeBanner() {
  document.querySelector('.notification-banner')?.remove();
}

export const notifier: Notifier = {
  requestPermission: async () => true,

  async showNotification({ title, body, data }) {
    const banner = document.createElement('button');
    banner.className = 'notification-banner';
    banner.dataset.testid = 'notification-banner';
    banner.append(
      createTextElement('strong', title),
      createTextElement('span', body),
    );
    banner.onclick = () => {
      banner.remove();
      pressListeners.forEach(listener => listener(data));
    };
    removeBanner();
    document.body.append(banner);
    setTimeout(() => banner.remove(), BANNER_DURATION_MS);
  },

  clearNotifications: async () => removeBanner(),

  subscribeToPresses(listener) {
    pressListeners.add(listener);
    return () => pressListeners.delete(listener);
  },
};
