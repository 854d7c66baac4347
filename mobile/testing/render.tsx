import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { QueryClientProvider } from '@tanstack/react-query';
import { render } from '@testing-library/react-native';
import { useEffect } from 'react';
import { ConfirmHost, ToastHost } from '@/components/ui';
import { linking, navigationRef } from '@/src/lib/navigation';
import { queryClient } from '@/src/services/query-client';
import { connectSocket } from '@/src/services/socket';
import { startOutbox } from '@/src/stores/outbox';
import { useSession } from '@/src/stores/session';
import { aUser, signIn } from './users';

const Stack = createNativeStackNavigator();
const Blank = () => null;
const STARTING_STATE = { routes: [{ name: 'Tabs' }, { name: 'UnderTest' }] };

function Harness({ needsUser, children }) {
  const token = useSession((state) => state.session?.token);
  useEffect(() => startOutbox(), []);
  useEffect(() => token && connectSocket(token), [token]);
  if (needsUser && !token) return null;
  return (
    <QueryClientProvider client={queryClient}>
      <NavigationContainer ref={navigationRef} initialState={STARTING_STATE}>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="UnderTest">{() => children}</Stack.Screen>
          {Object.keys(linking.config.screens).map((name) => (
            <Stack.Screen key={name} name={name} component={Blank} />
          ))}
        </Stack.Navigator>
      </NavigationContainer>
      <ConfirmHost />
      <ToastHost />
    </QueryClientProvider>
  );
}

/** Renders `ui` as a pushed screen, with the outbox and socket running. `user: null` leaves it signed out. */
export function renderScreen(ui, { user = aUser() } = {}) {
  if (user) signIn(user);
  return render(ui, { wrapper: ({ children }) => <Harness needsUser={Boolean(user)}>{children}</Harness> });
}

/** Where the screen has navigated to: `{name, params}`. */
export function currentRoute() {
  const { name, params } = navigationRef.current?.getCurrentRoute() ?? {};
  return { name, params };
}
