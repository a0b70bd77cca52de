import 'react-native-get-random-values';
import './global.css';
import { AppRegistry } from 'react-native';
import { App } from '@/app/App';
import {
  createDeviceServices,
  getApiUrl,
  registerBackgroundNotificationHandler,
} from '@/shared/infrastructure/device';
import { name as appName } from './app.json';

const services = createDeviceServices();
const apiUrl = getApiUrl();

function Root() {
  return <App services={services} apiUrl={apiUrl} />;
}

registerBackgroundNotificationHandler();
AppRegistry.registerComponent(appName, () => Root);
