import NetInfo from '@react-native-community/netinfo';

// NetInfo would otherwise call a third party to test the connection.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Reports now, and on every change, whether the device has a network. */
export const watchNetwork = (report: (online: boolean) => void): (() => void) =>
  NetInfo.addEventListener(({ isConnected }) => report(isConnected !== false));
