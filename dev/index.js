import { App } from '@ashore/app/App';
import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import { createSandboxBilling } from './standIns/billing/sandboxBilling';
import { SandboxSheetHost } from './standIns/billing/SandboxSheetHost';

// Each side is required on demand, because its modules exist only on its own platform.
const platformServices =
  Platform.OS === 'web'
    ? require('./standIns/browserServices').createBrowserServices()
    : require('@ashore/app/src/services/phoneServices').createPhoneServices();

const billing = createSandboxBilling({
  // The exported preview is served with the store on its own origin.
  storeUrl: process.env.EXPO_PUBLIC_SANDBOX_STORE_URL ?? '/sandbox-store',
  keyValueStore: platformServices.keyValueStore,
});
const services = { ...platformServices, billing };

registerRootComponent(() => (
  <SandboxSheetHost billing={billing}>
    <App services={services} />
  </SandboxSheetHost>
));
