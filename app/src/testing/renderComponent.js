import { createFakeServer } from '@ashore/dev/fakeServer';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { render } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ServicesContext } from '../context/ServicesContext';
import '../locales/i18n';
import { windowMetrics } from './device';
import { createTestServices } from './services';

/** Renders a shared component outside any screen. `overrides` replaces some test services. */
export function renderComponent(element, overrides) {
  const services = { ...createTestServices(createFakeServer()), ...overrides };
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });

  function Providers({ children }) {
    return (
      <SafeAreaProvider initialMetrics={windowMetrics}>
        <ServicesContext.Provider value={services}>
          <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
        </ServicesContext.Provider>
      </SafeAreaProvider>
    );
  }
  return render(element, { wrapper: Providers });
}
