import type { Config } from 'tailwindcss';
import plugin from 'tailwindcss/plugin';
import { cssVariables, radii, tailwindColours } from '../domain/src/look';

export default {
  content: ['./src/**/*.{ts,tsx}'],
  theme: {
    colors: { ...tailwindColours, transparent: 'transparent' },
    extend: {
      borderColor: { DEFAULT: 'rgb(var(--border))' },
      borderRadius: Object.fromEntries(Object.entries(radii).map(([name, size]) => [name, `${size}px`])),
      fontFamily: { sans: ['"Be Vietnam Pro"', 'system-ui', 'sans-serif'] },
    },
  },
  plugins: [
    plugin(({ addBase }) =>
      addBase({
        ':root': cssVariables('light'),
        '@media (prefers-color-scheme: dark)': { ':root': cssVariables('dark') },
      }),
    ),
  ],
} satisfies Config;
