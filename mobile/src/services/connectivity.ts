import { focusManager, onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { watchNetwork } from '@/src/platform/network';

/** Tells react-query, which everything else asks, about the network and the foreground. */
export function watchConnectivity() {
  onlineManager.setEventListener(watchNetwork);
  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener('change', (state) => setFocused(state === 'active'));
    return () => subscription.remove();
  });
}

const subscribeToOnline = (listener: () => void) => onlineManager.subscribe(listener);

/** Whether the device has a network. The server may still be out of reach. */
export const useOnline = () => useSyncExternalStore(subscribeToOnline, () => onlineManager.isOnline());

const subscribeToFocus = (listener: () => void) => focusManager.subscribe(listener);

export const useInForeground = () => useSyncExternalStore(subscribeToFocus, () => focusManager.isFocused());

/** Calls `listener` when the network returns or the app comes to the foreground. */
export function onWake(listener: () => void): () => void {
  const whenTrue = (value: boolean) => value && listener();
  const stops = [onlineManager.subscribe(whenTrue), focusManager.subscribe(whenTrue)];
  return () => stops.forEach((stop) => stop());
}
