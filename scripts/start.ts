import { build } from './parts';
import { becomeCommand } from './run';

await build();
console.error('Starting the server…');
await becomeCommand('serve', '--local');
