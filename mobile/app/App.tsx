import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { CrashBoundary } from '@/components/features/crash/CrashBoundary';
import { ConfirmHost, ToastHost } from '@/components/ui';
import { GestureRoot } from '@/src/platform/GestureRoot';
import { queryClient } from '@/src/services/query-client';
import { useSession } from '@/src/stores/session';
import { AppLayout } from './(app)/_layout';
import { AuthLayout } from './(auth)/_layout';
import { useStartup } from './useStartup';

function Gate() {
  const token = useSession((state) => state.session?.token);
  const hasProfile = useSession((state) => Boolean(state.session?.user.displayName));
  return token && hasProfile ? (
    <AppLayout key={token} token={token} />
  ) : (
    <AuthLayout signedIn={Boolean(token)} />
  );
}

export function App() {
  if (!useStartup()) return null;
  return (
    <GestureRoot style={{ flex: 1 }}>
      <SafeAreaProvider>
        <QueryClientProvider client={queryClient}>
          <StatusBar style="auto" />
          <CrashBoundary>
            <Gate />
          </CrashBoundary>
          <ConfirmHost />
          <ToastHost />
        </QueryClientProvider>
      </SafeAreaProvider>
    </GestureRoot>
  );
}
