// Serves on this machine's network address and starts Expo against it, for a phone on the same network.
import { networkInterfaces } from 'node:os';
import { build } from './parts';
import { becomeCommand, run } from './run';

const VIRTUAL = /^(docker|br-|veth|virbr|vmnet|vboxnet|vEthernet|utun|tun|tailscale)/;

const host =
  process.env.HOST ??
  Object.entries(networkInterfaces())
    .flatMap(([name, addresses = []]) => (VIRTUAL.test(name) ? [] : addresses))
    .find(({ family, internal }) => family === 'IPv4' && !internal)?.address;
if (!host) {
  console.error(
    "This machine is on no network. Join the phone's Wi-Fi, or set HOST to an address that it can reach.",
  );
  process.exit(1);
}

await build();
process.env.HOST = host;
const env = {
  EXPO_PUBLIC_API_URL: `http://${host}:${process.env.PORT ?? 3000}`,
  REACT_NATIVE_PACKAGER_HOSTNAME: host,
};
// The server handles this signal by draining, and a start that failed has already set the exit code.
const stopServer = () => process.emit('SIGTERM');
const expoStopper = new AbortController();
// --clear, because Metro caches the last address.
run('expo start --clear', { cwd: 'mobile', env, signal: expoStopper.signal }).then(stopServer, stopServer);
await becomeCommand('serve', '--local');
expoStopper.abort();
