import { colours, type Colours, type Scheme } from '@mba/domain/look';
import { Appearance } from 'react-native';
import { create } from 'zustand';

const asScheme = (name: unknown): Scheme => (name === 'dark' ? 'dark' : 'light');

// Not useColorScheme: on the web it reads the media query at every render, and Chromium then drops the change event.
const useAppearance = create(() => ({ scheme: asScheme(Appearance.getColorScheme()) }));
Appearance.addChangeListener(({ colorScheme }) => useAppearance.setState({ scheme: asScheme(colorScheme) }));

export const useScheme = (): Scheme => useAppearance(({ scheme }) => scheme);

/** The tokens as values, for what takes no class name: icons, SVG, gradients. */
export const useColours = (): Colours => colours[useScheme()];

export const withOpacity = (colour: string, opacity: number) =>
  colour +
  Math.round(opacity * 255)
    .toString(16)
    .padStart(2, '0');
