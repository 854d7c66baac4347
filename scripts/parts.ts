import { createHash } from 'node:crypto';
import {
  cpSync,
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import { join } from 'node:path';
import { brotliCompressSync, constants, gzipSync } from 'node:zlib';
import * as esbuild from 'esbuild';
import { run } from './run';

const NOT_A_SOURCE =
  /^(node_modules|dist|ios|android|testing|\..*)$|\.(test|generated)\.|\.(md|tsbuildinfo)$/;

function filesUnder(path: string, skip?: RegExp): string[] {
  if (!statSync(path).isDirectory()) return [path];
  return readdirSync(path)
    .filter((name) => !skip?.test(name))
    .sort()
    .flatMap((name) => filesUnder(join(path, name), skip));
}

function replaceFolder(from: string, to: string, filter?: (path: string) => boolean): void {
  rmSync(to, { recursive: true, force: true });
  cpSync(from, to, { recursive: true, filter });
}

/** Builds a workspace's site into dist/, with compressed copies that the server sends as they are. */
async function buildSite(command: string, workspace: string, to: string): Promise<void> {
  // Progress goes to standard error, because `npm pack` prints the tarball's name on standard output.
  await run(command, {
    cwd: workspace,
    stdio: ['ignore', 2, 2],
    env: { EXPO_OFFLINE: '1', NODE_ENV: 'production' },
  });
  replaceFolder(join(workspace, 'dist'), to);
  for (const path of filesUnder(to).filter((name) => /\.(js|css|html|ttf|svg)$/.test(name))) {
    const content = readFileSync(path);
    writeFileSync(`${path}.gz`, gzipSync(content, { level: 9 }));
    writeFileSync(
      `${path}.br`,
      brotliCompressSync(content, { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } }),
    );
  }
}

async function buildServer(): Promise<void> {
  rmSync('dist/chunks', { recursive: true, force: true });
  await esbuild.build({
    entryPoints: ['server/src/cli.ts', 'server/src/commit-thread.ts', 'server/src/workbook-thread.ts'],
    outdir: 'dist',
    chunkNames: 'chunks/[name]-[hash]',
    splitting: true,
    bundle: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    // The package's own dependencies: these load WebAssembly or native code from their folders.
    external: ['@electric-sql/pglite', 'fs-native-extensions', 'sharp'],
    banner: {
      js: "#!/usr/bin/env node\nimport { createRequire as requireFrom } from 'node:module';\nconst require = requireFrom(import.meta.url);",
    },
    logLevel: 'error',
  });
  replaceFolder('server/src/db/migrations', 'dist/migrations');
  replaceFolder(
    'content',
    'dist/content',
    (path) => !/node_modules|src$|\.(ts|json|tsbuildinfo)$/.test(path),
  );
}

const PARTS = {
  page: {
    what: 'the question page',
    sources: ['domain'],
    product: 'domain/src/question-page/document.generated.js',
    make: () => run('tsx domain/scripts/build-question-page.ts', { stdio: ['ignore', 2, 2] }),
  },
  server: {
    what: 'the server',
    sources: ['domain', 'content', 'server'],
    product: 'dist/cli.js',
    make: buildServer,
  },
  console: {
    what: 'the admin console',
    sources: ['domain', 'console'],
    product: 'dist/admin/index.html',
    make: () => buildSite('npm run --silent build', 'console', 'dist/admin'),
  },
  app: {
    what: 'the web app (about a minute)',
    sources: ['domain', 'mobile'],
    product: 'dist/app/index.html',
    make: () => buildSite('npm run --silent build:web', 'mobile', 'dist/app'),
  },
};
export type Part = keyof typeof PARTS;

const digestOf = (sources: string[]) =>
  ['package-lock.json', 'scripts/parts.ts', ...sources]
    .flatMap((source) => filesUnder(source, NOT_A_SOURCE))
    .reduce((digest, path) => digest.update(path).update(readFileSync(path)), createHash('sha256'))
    .digest('hex');

/** Builds those of the named parts, or of all, whose sources have changed. The sites need the page, so it is always checked. */
export async function build(...names: Part[]): Promise<void> {
  mkdirSync('.build', { recursive: true });
  for (const [name, { what, sources, product, make }] of Object.entries(PARTS)) {
    if (names.length > 0 && name !== 'page' && !names.includes(name as Part)) continue;
    const stamp = `.build/${name}`;
    const digest = digestOf(sources);
    if (existsSync(product) && existsSync(stamp) && readFileSync(stamp, 'utf8') === digest) continue;
    console.error(`Building ${what}…`);
    rmSync(stamp, { force: true });
    await make();
    writeFileSync(stamp, digest);
  }
}
