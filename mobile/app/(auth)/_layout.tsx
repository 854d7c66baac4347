import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { AuthRoutes } from '@/src/lib/routes';
import { useContainerLook } from '../container-look';
import { ProfileSetup } from './ProfileSetup';
import { Welcome } from './Welcome';

const Stack = createNativeStackNavigator<AuthRoutes>();

/** Has no linking, so that the link which opened the app is still there once the user is in. */
export function AuthLayout({ signedIn }: { signedIn: boolean }) {
  return (
    <NavigationContainer {...useContainerLook()}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {signedIn ? (
          <Stack.Screen name="ProfileSetup" component={ProfileSetup} />
        ) : (
          <Stack.Screen name="Welcome" component={Welcome} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
