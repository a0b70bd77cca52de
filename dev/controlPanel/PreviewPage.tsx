import { DeviceOutput } from './DeviceOutput';
import { DeviceSettings } from './DeviceSettings';
import { PaymentSettings } from './PaymentSettings';

export function PreviewPage({ apiUrl }: { apiUrl: string }) {
  // Browsers may refuse an iframe whose URL equals its parent's.
  const frameQuery = new URLSearchParams({ api: apiUrl, frame: 'phone' });

  return (
    <main className="preview-page">
      <iframe title="Plomada" src={`?${frameQuery}`} />
      <aside>
        <h1>Control panel</h1>
        <DeviceSettings />
        <PaymentSettings apiUrl={apiUrl} />
        <DeviceOutput />
      </aside>
    </main>
  );
}
