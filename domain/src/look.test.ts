import { describe, expect, it } from 'vitest';
import { colours, cssVariables, tailwindColours } from './look';

function luminance(hex) {
  const [red, green, blue] = [1, 3, 5]
    .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(one, other) {
  const [darker, lighter] = [luminance(one), luminance(other)].sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

const ACCENTS = ['brand', 'wrong', 'warning', 'chosen', 'marked'];
const GROUNDS = ['page', 'card', 'muted', ...ACCENTS.map((accent) => `${accent}Tint`)];
const TEXT_ON_GROUND = [
  ...['text', 'secondary'].flatMap((text) => GROUNDS.map((ground) => [text, ground])),
  ...ACCENTS.flatMap((accent) => ['page', 'card', `${accent}Tint`].map((ground) => [accent, ground])),
  ...[...ACCENTS, 'brandFrom', 'brandTo'].map((fill) => ['onFill', fill]),
];

describe.each(['light', 'dark'])('the %s scheme', (scheme) => {
  it('keeps all text at a contrast of 4.5', () => {
    const shades = colours[scheme];
    expect(TEXT_ON_GROUND.filter(([text, ground]) => contrast(shades[text], shades[ground]) < 4.5)).toEqual(
      [],
    );
  });

  it('defines every variable that Tailwind reads', () => {
    expect(Object.keys(cssVariables(scheme))).toEqual(
      Object.keys(tailwindColours).map((name) => `--${name}`),
    );
  });
});
