import * as Linking from 'expo-linking';

let held: Promise<string | null> = Promise.resolve(null);
let open: ((url: string) => void) | undefined;

/** Links into the app. One that comes before sign-in and profile setup are done waits for them. */
export const incomingLinks = {
  /** What every path starts with. */
  root: undefined as string | undefined,
  watch(): () => void {
    held = Linking.getInitialURL();
    const subscription = Linking.addEventListener('url', ({ url }) => {
      if (open) open(url);
      else held = Promise.resolve(url);
    });
    return () => subscription.remove();
  },
  takeHeld(): Promise<string | null> {
    const url = held;
    incomingLinks.forget();
    return url;
  },
  subscribe(listener: (url: string) => void): () => void {
    open = listener;
    return () => {
      open = undefined;
    };
  },
  forget() {
    held = Promise.resolve(null);
  },
};
