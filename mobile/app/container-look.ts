import { DefaultTheme, type Theme } from '@react-navigation/native';
import { useMemo } from 'react';
import { useColours, useScheme } from '@/src/lib/theme';

const documentTitle = { formatter: () => 'MBA Prep' };

/** The props that dress a NavigationContainer in the app's colours and title. */
export function useContainerLook() {
  const dark = useScheme() === 'dark';
  const colours = useColours();
  const theme = useMemo<Theme>(() => {
    const { brand, page, text, border, wrong } = colours;
    return {
      ...DefaultTheme,
      dark,
      colors: { primary: brand, background: page, card: page, text, border, notification: wrong },
    };
  }, [dark, colours]);
  return { theme, documentTitle };
}
