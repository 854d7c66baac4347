// Builds the named parts, or all of them, where they are stale.
import { build, type Part } from './parts';

await build(...(process.argv.slice(2) as Part[]));
