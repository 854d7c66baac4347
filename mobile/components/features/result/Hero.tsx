import { formatPercentile } from '@mba/domain/percentile';
import { useState } from 'react';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { clockText, marksText, rankText } from '@/components/features/tests/wording';
import { BrandFill, Text } from '@/components/ui';
import { cn } from '@/src/lib/cn';
import { useColours } from '@/src/lib/theme';
import type { Result } from '@/src/services/results';
import { totalsOf } from './totals';

const RING = { size: 120, stroke: 10, textHeight: 52 };
const RADIUS = (RING.size - RING.stroke) / 2;
const ROUND = 2 * Math.PI * RADIUS;

function ScoreRing({ score, maxScore }: { score: number; maxScore: number }) {
  const { onFill } = useColours();
  // The ring grows with its text, which at large sizes sends the percentile below it.
  const [textHeight, setTextHeight] = useState(0);
  const size = RING.size * Math.max(1, textHeight / RING.textHeight);
  const centre = RING.size / 2;
  const circle = {
    cx: centre,
    cy: centre,
    r: RADIUS,
    fill: 'none',
    stroke: onFill,
    strokeWidth: RING.stroke,
  };
  return (
    <View
      accessible
      role="group"
      aria-label={`Score: ${marksText(score)} out of ${maxScore}`}
      className="items-center justify-center"
      style={{ width: size, height: size }}
    >
      <View aria-hidden className="absolute inset-0">
        <Svg width={size} height={size} viewBox={`0 0 ${RING.size} ${RING.size}`}>
          <Circle {...circle} strokeOpacity={0.2} />
          {score > 0 && (
            <Circle
              {...circle}
              strokeLinecap="round"
              strokeDasharray={[(ROUND * score) / maxScore, ROUND]}
              transform={`rotate(-90 ${centre} ${centre})`}
            />
          )}
        </Svg>
      </View>
      <View className="items-center" onLayout={({ nativeEvent }) => setTextHeight(nativeEvent.layout.height)}>
        <Text variant="display" numberOfLines={1} className="text-on-fill">
          {marksText(score)}
        </Text>
        <Text numberOfLines={1} className="-mt-1 font-semibold text-xs text-on-fill">
          out of {maxScore}
        </Text>
      </View>
    </View>
  );
}

function standingLines({ attempt, test, analysis }: Result) {
  if (analysis?.standing) {
    const { percentile, rank, takers } = analysis.standing;
    return {
      label: 'Percentile',
      value: formatPercentile(percentile),
      note: `Rank ${rankText(rank, takers)}`,
    };
  }
  if (attempt.retake) return { label: 'Not ranked', value: 'Retake', note: 'Your first attempt counts' };
  return {
    label: 'Percentile',
    value: 'Pending',
    note: `Ready by ${clockText(Date.parse(test.resultBy ?? test.closesAt))}`,
  };
}

export function Hero({ result }: { result: Result }) {
  const { label, value, note } = standingLines(result);
  return (
    <View className="flex-row flex-wrap items-center justify-center gap-5 rounded-card bg-brand-from px-5 py-6">
      <BrandFill radius={32} />
      <ScoreRing {...totalsOf(result)} />
      <View
        accessible
        role="group"
        aria-live="polite"
        aria-label={`${label}: ${value}. ${note}`}
        className="grow basis-32"
      >
        <Text variant="label" className="text-on-fill">
          {label}
        </Text>
        <Text variant="display" className={cn('text-on-fill', !result.analysis?.standing && 'text-3xl')}>
          {value}
        </Text>
        <Text className="font-semibold text-sm text-on-fill">{note}</Text>
      </View>
    </View>
  );
}
