import { DEFAULT_FILTERS } from '@meguri/domain/filters';
import { NavigationContainer } from '@react-navigation/native';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { render } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { SessionContext } from '../../frontend/src/shared/hooks/useSession';
import '../../frontend/src/shared/i18n';

const PHONE = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

/** Renders with React Native's own components. `cached` holds `[queryKey, data]` pairs. */
export function renderSignedIn(element, { ports = {}, cached = [] } = {}) {
  const uid = 'viewer';
  const client = new QueryClient({
    defaultOptions: {
      queries: { staleTime: Infinity, gcTime: Infinity, retry: false },
      mutations: { gcTime: Infinity },
    },
  });
  client.setQueryData(['viewer'], { uid, filters: DEFAULT_FILTERS, blockedIds: [] });
  cached.forEach(([key, data]) => client.setQueryData(key, data));

  return render(
    <SafeAreaProvider initialMetrics={PHONE}>
      <SessionContext value={{ uid, mediaStore: null, ...ports }}>
        <QueryClientProvider client={client}>
          <NavigationContainer>{element}</NavigationContainer>
        </QueryClientProvider>
      </SessionContext>
    </SafeAreaProvider>,
  );
}
