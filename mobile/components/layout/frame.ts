import { createContext, use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

export const TAB_BAR_HEIGHT = 64;
const TAB_BAR_MARGIN = 12;
const CONTENT_GAP = 20;

/** What the navigators have already put around a screen. */
export const Frame = createContext({ underHeader: false, overTabBar: false });

/** How far the floating tab bar sits above the bottom edge. */
export const useTabBarOffset = () => Math.max(useSafeAreaInsets().bottom, TAB_BAR_MARGIN);

/** The height at the bottom that the home bar and the tab bar cover. */
export function useCoveredBottom() {
  const { bottom } = useSafeAreaInsets();
  const tabBarTop = useTabBarOffset() + TAB_BAR_HEIGHT;
  return use(Frame).overTabBar ? tabBarTop : bottom;
}

/** The `contentContainerStyle` of a list that fills a `<Screen scroll={false}>`. */
export function useListPadding() {
  return { paddingHorizontal: 20, paddingTop: 16, paddingBottom: useCoveredBottom() + CONTENT_GAP };
}
