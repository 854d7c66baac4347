import { createContext, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

/** How far text follows the phone's text size. */
export const MostTextScale = createContext(2);

/** Wraps what does not scroll, so that large text leaves room for the content and the keyboard. */
export const PinnedText = ({ children }: { children: ReactNode }) => (
  <MostTextScale value={1.4}>{children}</MostTextScale>
);

/** A 360-point phone comes down to this at 140% text. */
const LEAST_ROOMY_WIDTH = 260;

/** True when text is so large for the screen that decoration should give it the room. */
export function useCramped() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < LEAST_ROOMY_WIDTH;
}
