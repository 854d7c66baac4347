// Draws the icon and splash into assets/: three rising bars, the last topped by a tick.
import { colours } from '@mba/domain/look';
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';

const { onFill, chart, brandTo } = colours.light;

const ground = (radius: number) => `
  <linearGradient id="fill" x2="1" y2="1"><stop stop-color="${chart}"/><stop offset="1" stop-color="${brandTo}"/></linearGradient>
  <rect width="1024" height="1024" rx="${radius}" fill="url(#fill)"/>`;

const mark = (scale: number) => `
  <g transform="translate(512 512) scale(${scale}) translate(-512 -512)" fill="none" stroke="${onFill}"
     stroke-linecap="round" stroke-linejoin="round">
    <path d="M312 740v-60" stroke-width="124" opacity=".6"/>
    <path d="M512 740V610" stroke-width="124" opacity=".8"/>
    <path d="M712 740V500" stroke-width="124"/>
    <path d="m300 380 100 100 250-230" stroke-width="84"/>
  </g>`;

const pictures = {
  logo: ground(300) + mark(1),
  icon: ground(0) + mark(1),
  // Android may crop an adaptive icon to its middle 61%.
  'adaptive-icon': mark(0.66),
  splash: ground(512) + mark(0.85),
};

for (const [name, shapes] of Object.entries(pictures)) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024">${shapes}</svg>`;
  await sharp(Buffer.from(svg))
    .resize(name === 'logo' ? 120 : 1024)
    .png({ compressionLevel: 9 })
    .toFile(fileURLToPath(new URL(`../assets/${name}.png`, import.meta.url)));
}
