const { cssVariables, radii, tailwindColours, typeScale } = require('../domain/src/look');

const px = (size) => `${size}px`;
const mapValues = (object, change) =>
  Object.fromEntries(Object.entries(object).map(([key, value]) => [key, change(value)]));

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: ['./app/**/*.tsx', './components/**/*.{ts,tsx}', '!./**/*.test.*'],
  presets: [require('nativewind/preset')],
  corePlugins: {
    // Phones load each weight as a family of its own, so `font-bold` names a family.
    fontWeight: false,
    // These set a variable, and NativeWind remounts a view that gains one after its first render.
    backgroundOpacity: false,
    borderOpacity: false,
    textOpacity: false,
  },
  theme: {
    colors: { ...tailwindColours, transparent: 'transparent' },
    fontSize: mapValues(typeScale, (sizes) => sizes.map(px)),
    extend: {
      borderRadius: mapValues(radii, px),
      fontFamily: {
        normal: 'BeVietnamPro_400Regular',
        medium: 'BeVietnamPro_600SemiBold',
        semibold: 'BeVietnamPro_600SemiBold',
        bold: 'BeVietnamPro_800ExtraBold',
        extrabold: 'BeVietnamPro_800ExtraBold',
      },
    },
  },
  plugins: [
    ({ addBase }) =>
      addBase({
        ':root': cssVariables('light'),
        '@media (prefers-color-scheme: dark)': { ':root': cssVariables('dark') },
      }),
  ],
};
