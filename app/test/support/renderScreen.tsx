import { listOffsetPeriods } from '@fingerpost/domain/time/offset-periods';
import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { QueryClientProvider } from '@tanstack/react-query';
import { renderAsync } from '@testing-library/react-native';
import { ConfirmationHost } from '@/components/shell/ConfirmationHost';
import { ToastHost } from '@/components/shell/ToastHost';
import { AppServicesContext } from '@/hooks/useAppServices';
import { VillageContext } from '@/hooks/useVillage';
import { createAppServices } from '@/lib/appServices';
import { SCREEN_TABLE } from '@/navigation/screenTable';
import { BreakpointsProvider } from '@/styles';

export const SERVER_URL = 'https://guide.village.example';

export const VILLAGE = {
  name: 'Test Village',
  council_name: 'Test Council',
  public_url: SERVER_URL,
  time_zone: 'Australia/Sydney',
  utc_offsets: listOffsetPeriods('Australia/Sydney'),
  centre: { lat: -33.815, lng: 151.17 },
  boundary: null,
  map_tile_url: null,
  map_attribution: null,
  has_push: true,
  library: { mode: 'search' },
  cleanup_items: ['Furniture', 'Mattresses'],
  cleanup_exclusions: 'Paint.',
  cleanup_instructions: 'Put items out the evening before.',
  retention_months: null,
  version: 1,
};

export const RESIDENT = {
  id: 'resident-id',
  email: 'resident@village.example',
  role: 'resident',
  push_token: null,
  ground_alerts: false,
  alert_ground_ids: null,
};

const Stack = createNativeStackNavigator();
const EmptyScreen = () => null;

/**
 * Replaces `fetch`. `replies` maps "GET /businesses" to a JSON value, or to a function of the request's
 * options that returns one or a `Response`. Any other request gets an empty array.
 */
export function mockServer(replies = {}) {
  globalThis.fetch = jest.fn(async (url, options) => {
    const reply = replies[`${options.method} ${url.replace(`${SERVER_URL}/api`, '').split('?')[0]}`] ?? [];
    const body = typeof reply === 'function' ? await reply(options) : reply;
    return body instanceof Response ? body : new Response(JSON.stringify(body));
  });
  return globalThis.fetch;
}

/** Renders one component as the screen `name`, inside the app's providers. Every other screen is empty. */
export async function renderScreen(Component, { name = 'Home', params, profile, village, pushGateway } = {}) {
  const services = createAppServices({
    serverUrl: SERVER_URL,
    pushGateway: pushGateway ?? { register: async () => null, onReceive: () => () => {} },
  });
  if (profile) await services.session.start({ token: 'session-token', profile });
  const navigation = createNavigationContainerRef();

  await renderAsync(
    <AppServicesContext value={services}>
      <QueryClientProvider client={services.queryClient}>
        <VillageContext value={{ ...VILLAGE, ...village }}>
          <NavigationContainer ref={navigation} initialState={{ routes: [{ name, params }] }}>
            <Stack.Navigator screenOptions={{ headerShown: false }}>
              {['Tabs', ...Object.keys(SCREEN_TABLE)].map((routeName) => (
                <Stack.Screen
                  key={routeName}
                  name={routeName}
                  component={routeName === name ? Component : EmptyScreen}
                />
              ))}
            </Stack.Navigator>
          </NavigationContainer>
          <ConfirmationHost />
          <ToastHost />
        </VillageContext>
      </QueryClientProvider>
    </AppServicesContext>,
    { wrapper: BreakpointsProvider },
  );
  return { services, navigation };
}
