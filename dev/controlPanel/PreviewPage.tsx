import { DeviceOutput } from './DeviceOutput';
import { DeviceSettings } from './DeviceSettings';
import { PaymentSettings } from './PaymentSettings';

export function PreviewPage({ apiUrl }: { apiUrl: string }) {
  return (
    <main className="preview-page">
      <iframe title="Plomada" src={location.href} />
      <aside>
        <h1>Control panel</h1>
        <DeviceSettings />
        <PaymentSettings apiUrl={apiUrl} />
        <DeviceOutput />
      </aside>
    </main>
  );
}
