/** Writes the question page's generated modules: its styles and fonts, and the phone's offline document. */
import { createHash } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { buildSync, transformSync } from 'esbuild';

const PAGE = fileURLToPath(new URL('../src/question-page', import.meta.url));
const BROWSERS = ['safari16', 'chrome105'];
const FONT_FACE = /@font-face\s*\{[^}]*\}/g;

const { resolve } = createRequire(import.meta.url);
const read = (path: string) => readFileSync(path, 'utf8');
const minifyCss = (css: string) => transformSync(css, { loader: 'css', minify: true, target: BROWSERS }).code;

function inlinedFaces(stylesheet: string, wanted: (face: string) => boolean = () => true): string {
  const inline = (_: string, file: string) =>
    `src:url(data:font/woff2;base64,${readFileSync(join(dirname(stylesheet), file), 'base64')})`;
  return (read(stylesheet).match(FONT_FACE) ?? [])
    .filter(wanted)
    .map((face) => face.replace(/src:\s*url\(([^)]+\.woff2)\)[^;}]*/, inline))
    .join('');
}

function writeModule(name: string, constants: Record<string, string>) {
  const lines = Object.entries(constants).map(
    ([key, value]) => `export const ${key} = ${JSON.stringify(value)};\n`,
  );
  writeFileSync(join(PAGE, `${name}.generated.js`), lines.join(''));
}

function writeAssets() {
  const katexCss = resolve('katex/dist/katex.min.css');
  // Renamed, so that these few weights do not stand in for the host page's own.
  const textFaces = ['400', '700']
    .map((weight) =>
      inlinedFaces(resolve(`@fontsource/be-vietnam-pro/${weight}.css`), (face) => face.includes('-latin-')),
    )
    .join('')
    .replaceAll('Be Vietnam Pro', 'Question');
  const ownCss = ['page', 'prose', 'options', 'pictures'].map((name) =>
    read(join(PAGE, 'styles', `${name}.css`)),
  );
  writeModule('assets', {
    FONT_FACES: minifyCss(inlinedFaces(katexCss) + textFaces),
    STYLES: minifyCss(read(katexCss).replace(FONT_FACE, '') + ownCss.join('')),
  });
}

function writeDocument() {
  const { outputFiles } = buildSync({
    entryPoints: [join(PAGE, 'webview-entry.ts')],
    bundle: true,
    minify: true,
    format: 'iife',
    target: BROWSERS,
    write: false,
  });
  // Inside a script element, "<!--" changes how the HTML parser looks for the element's end.
  const script = outputFiles.map(({ text }) => text.replaceAll('<!--', '\\x3C!--')).join('');
  const policy = [
    "default-src 'none'",
    `script-src 'sha256-${createHash('sha256').update(script).digest('base64')}'`,
    // KaTeX positions its output with style attributes.
    "style-src 'unsafe-inline'",
    'font-src data:',
    'img-src data: https: http:',
    "base-uri 'none'",
    "form-action 'none'",
  ];
  const html = `<!doctype html>
<html lang="en-IN">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${policy.join('; ')}">
<meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=1">
<title>Question</title>
<style>html, body { height: 100%; margin: 0; overflow: hidden; }</style>
</head>
<body><script>${script}</script></body>
</html>`;
  writeModule('document', { QUESTION_DOCUMENT: html });
}

writeAssets();
writeDocument();
