// A thread does not inherit the test runner's reading of TypeScript.
import { register } from 'tsx/esm/api';

register();
await import('../workbook-thread.ts');
