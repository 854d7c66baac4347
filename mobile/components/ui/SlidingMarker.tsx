import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Glide } from './Glide';

interface SlidingMarkerProps {
  index: number;
  count: number;
  children: ReactNode;
}

/** Lies behind a row of equally wide items, and slides its child to the one at `index`. */
export function SlidingMarker({ index, count, children }: SlidingMarkerProps) {
  const [rowWidth, setRowWidth] = useState(0);
  const width = rowWidth / count;
  return (
    <View
      aria-hidden
      style={StyleSheet.absoluteFill}
      onLayout={(event) => setRowWidth(event.nativeEvent.layout.width)}
    >
      {width > 0 && index >= 0 && (
        <Glide x={index * width} style={{ width, height: '100%' }}>
          {children}
        </Glide>
      )}
    </View>
  );
}
