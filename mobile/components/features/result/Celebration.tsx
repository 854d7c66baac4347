import { useEffect, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import ConfettiCannon from 'react-native-confetti-cannon';
import { z } from 'zod';
import { useColours } from '@/src/lib/theme';
import { haptics } from '@/src/platform/haptics';
import { useReducedMotion } from '@/src/platform/reduced-motion';
import { defineRecord } from '@/src/stores/records';
import { useUser } from '@/src/stores/session';

const REMEMBERED = 200;
const celebrated = defineRecord({
  name: 'celebrated',
  storage: 'precious',
  version: 1,
  schema: z.array(z.string()),
});

async function isFirstTime(userId: string, attemptId: string) {
  const seen = (await celebrated.read(userId)) ?? [];
  if (seen.includes(attemptId)) return false;
  await celebrated.write(userId, [...seen, attemptId].slice(-REMEMBERED));
  return true;
}

/** Confetti over the screen, the first time that this phone shows the attempt. */
export function Celebration({ attemptId }: { attemptId: string }) {
  const userId = useUser().id;
  const still = useReducedMotion();
  const { width } = useWindowDimensions();
  const { chart, chartSecond, chartThird, marked, wrong } = useColours();
  const [falling, setFalling] = useState(false);

  useEffect(() => {
    void isFirstTime(userId, attemptId).then((first) => {
      if (!first) return;
      haptics.success();
      setFalling(true);
    });
  }, [userId, attemptId]);

  if (!falling || still) return null;
  return (
    <View testID="confetti" aria-hidden className="pointer-events-none absolute inset-0 overflow-hidden">
      <ConfettiCannon
        count={80}
        fadeOut
        origin={{ x: width / 2, y: -20 }}
        colors={[chart, chartSecond, chartThird, marked, wrong]}
        onAnimationEnd={() => setFalling(false)}
      />
    </View>
  );
}
