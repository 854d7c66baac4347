export { Frame, TAB_BAR_HEIGHT, useCoveredBottom, useListPadding, useTabBarOffset } from './frame';
export { Screen } from './Screen';
export { ScreenHeader } from './ScreenHeader';
