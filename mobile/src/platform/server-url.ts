/** Set when the bundle is built. The default suits a simulator on the server's own machine. */
export const SERVER_URL = (process.env.EXPO_PUBLIC_API_URL ?? 'http://localhost:3000').replace(/\/$/, '');
