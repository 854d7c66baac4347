// Writes dist/sw.js, which keeps the whole web export in the browser so that the app opens offline.
import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join, sep } from 'node:path';
import { fileURLToPath } from 'node:url';

const DIST = fileURLToPath(new URL('../dist', import.meta.url));
const NOT_FOR_THE_PAGE = /^(sw\.js|metadata\.json)$|\.map$/;

const hashOf = (content: string | Buffer) => createHash('sha256').update(content).digest('base64');

const files = JSON.stringify(
  Object.fromEntries(
    readdirSync(DIST, { recursive: true, encoding: 'utf8' })
      .filter((path) => !NOT_FOR_THE_PAGE.test(path) && statSync(join(DIST, path)).isFile())
      .sort()
      .map((path) => [path.replaceAll(sep, '/'), `sha256-${hashOf(readFileSync(join(DIST, path)))}`]),
  ),
);
const worker = readFileSync(new URL('service-worker.js', import.meta.url), 'utf8');

writeFileSync(join(DIST, 'sw.js'), `const RELEASE = '${hashOf(files)}';\nconst FILES = ${files};\n${worker}`);
