import * as SecureStore from 'expo-secure-store';

const KEY = 'mba.session';

/** The one secret that the app keeps: its sign-in. */
export const secret = {
  read: () => SecureStore.getItemAsync(KEY),
  write: (value: string) => SecureStore.setItemAsync(KEY, value),
  remove: () => SecureStore.deleteItemAsync(KEY),
};
