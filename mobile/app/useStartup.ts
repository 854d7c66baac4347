import { BeVietnamPro_400Regular } from '@expo-google-fonts/be-vietnam-pro/400Regular';
import { BeVietnamPro_600SemiBold } from '@expo-google-fonts/be-vietnam-pro/600SemiBold';
import { BeVietnamPro_800ExtraBold } from '@expo-google-fonts/be-vietnam-pro/800ExtraBold';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { incomingLinks } from '@/src/platform/incoming-links';
import { keepOfflineCopy } from '@/src/platform/offline-copy';
import { watchConnectivity } from '@/src/services/connectivity';
import { outboxLoaded, startOutbox } from '@/src/stores/outbox';
import { restoreSession } from '@/src/stores/session';

void SplashScreen.preventAutoHideAsync();

/** Starts what runs for the app's whole life. True once the first screen can be drawn; it needs no network. */
export function useStartup(): boolean {
  const [fontsLoaded, fontError] = useFonts({
    BeVietnamPro_400Regular,
    BeVietnamPro_600SemiBold,
    BeVietnamPro_800ExtraBold,
  });
  const [restored, setRestored] = useState(false);

  useEffect(() => incomingLinks.watch(), []);
  useEffect(() => {
    watchConnectivity();
    void restoreSession()
      .then(outboxLoaded)
      .then(() => setRestored(true));
    return startOutbox();
  }, []);

  const ready = restored && (fontsLoaded || fontError !== null);
  useEffect(() => {
    if (!ready) return;
    void SplashScreen.hideAsync();
    keepOfflineCopy();
  }, [ready]);
  return ready;
}
