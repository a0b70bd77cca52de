import type { DeviceServices } from '@/shared/ports';
import { AppProviders } from './AppProviders';
import { RootNavigator } from './navigation/RootNavigator';

type Props = {
  services: DeviceServices;
  /** The server's origin, without the API prefix. */
  apiUrl: string;
};

export function App(props: Props) {
  return (
    <AppProviders {...props}>
      <RootNavigator />
    </AppProviders>
  );
}
