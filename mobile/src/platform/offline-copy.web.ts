/** Installs the service worker. Browsers offer one only over HTTPS or on localhost. */
export function keepOfflineCopy(): void {
  if (__DEV__ || !('serviceWorker' in navigator)) return;
  // A failure leaves the app working online, and the next load tries again.
  navigator.serviceWorker.register('/app/sw.js').catch(() => undefined);
}
