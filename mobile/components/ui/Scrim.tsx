import { Pressable } from 'react-native';

/** Dims the screen behind a dialog or sheet, which has a button of its own that does the same as a tap here. */
export function Scrim({ onPress }: { onPress: () => void }) {
  return (
    <Pressable
      aria-hidden
      accessible={false}
      tabIndex={-1}
      onPress={onPress}
      className="absolute inset-0 bg-scrim/60"
    />
  );
}
