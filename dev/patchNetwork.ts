/**
 * Makes airplane mode fail requests and close sockets. Import it before the app: socket.io-client
 * reads the global WebSocket when it loads.
 */
import { isOnline, network } from './fakes/network';

const openSockets = new Set<WebSocket>();

window.XMLHttpRequest = class extends XMLHttpRequest {
  override send(body?: XMLHttpRequestBodyInit | null) {
    if (isOnline()) {
      super.send(body);
    } else {
      setTimeout(() => this.dispatchEvent(new ProgressEvent('error')));
    }
  }
};

window.WebSocket = class extends WebSocket {
  constructor(url: string | URL, protocols?: string | string[]) {
    super(url, protocols);
    const isMetroSocket = new URL(url).host === location.host;
    if (isMetroSocket) {
      return;
    }
    openSockets.add(this);
    this.addEventListener('close', () => openSockets.delete(this));
    if (!isOnline()) {
      this.close();
    }
  }
};

network.subscribe(isConnected => {
  if (!isConnected) {
    openSockets.forEach(socket => socket.close());
  }
});
