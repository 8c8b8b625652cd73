import { App } from '@ashore/app/App';
import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

// Each side is required on demand, because its modules exist only on its own platform.
const services =
  Platform.OS === 'web'
    ? require('./standIns/browserServices').createBrowserServices()
    : require('@ashore/app/src/services/phoneServices').createPhoneServices();

registerRootComponent(() => <App services={services} />);
