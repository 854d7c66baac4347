import { colours, type Colours, type Scheme } from '@mba/domain/look';
import { useColorScheme } from 'react-native';

export const useScheme = (): Scheme => (useColorScheme() === 'dark' ? 'dark' : 'light');

/** The tokens as values, for what takes no class name: icons, SVG, gradients. */
export const useColours = (): Colours => colours[useScheme()];

export const withOpacity = (colour: string, opacity: number) =>
  colour +
  Math.round(opacity * 255)
    .toString(16)
    .padStart(2, '0');
