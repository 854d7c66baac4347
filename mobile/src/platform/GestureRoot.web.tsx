// The browser has its own gestures, and the library would bring Reanimated into the first load.
export { View as GestureRoot } from 'react-native';
