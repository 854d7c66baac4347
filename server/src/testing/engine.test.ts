import { expect, it } from 'vitest';
import { serverForSuite } from './suite';

const server = await serverForSuite();

it.runIf(process.env.npm_lifecycle_event === 'test:postgres')('runs on PostgreSQL when asked to', () => {
  expect(server.core.engine).toBe('postgresql');
});
