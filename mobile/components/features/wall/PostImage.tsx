import { Image } from 'expo-image';
import { useState } from 'react';
import { View } from 'react-native';
import { serverUrl } from '@/src/services/api';

const PREVIEW_RATIO = 16 / 10;
const TALLEST_RATIO = 1 / 3;

/** Never cropped, since it may be a question. `whole` gives it its own shape instead of a preview's. */
export function PostImage({ imageUrl, whole }: { imageUrl: string; whole?: boolean }) {
  const [ratio, setRatio] = useState(PREVIEW_RATIO);
  return (
    <View className="overflow-hidden rounded-panel border border-border bg-muted">
      <Image
        source={serverUrl(imageUrl)}
        recyclingKey={imageUrl}
        accessibilityLabel="Attached image"
        contentFit="contain"
        onLoad={
          whole ? ({ source }) => setRatio(Math.max(TALLEST_RATIO, source.width / source.height)) : undefined
        }
        style={{ width: '100%', aspectRatio: ratio }}
      />
    </View>
  );
}
