import type { Analysis } from '@mba/domain/api/results';
import { scoreBands } from '@mba/domain/result-reading';
import { View } from 'react-native';
import Svg, { Line, Rect } from 'react-native-svg';
import { counted, marksText } from '@/components/features/tests/wording';
import { Text } from '@/components/ui';
import { useColours, withOpacity } from '@/src/lib/theme';

const MOST_BARS = 14;
const HEIGHT = 112;
const STUB = 3;
/** The share of the width that keeps the middle of the user's label from either end. */
const LABEL_MARGIN = 0.07;

interface DistributionProps {
  analysis: Analysis;
  score: number;
}

/** How many takers had each band of scores, with the user's band picked out. */
export function Distribution({ analysis: { distribution, maxScore }, score }: DistributionProps) {
  const colours = useColours();
  const bands = scoreBands(distribution, [0, score, maxScore], MOST_BARS);
  const own = bands.findIndex(({ to }) => score <= to);
  const tallest = Math.max(1, ...bands.map(({ takers }) => takers));
  const heightOf = (takers: number) => (takers === 0 ? 0 : STUB + ((HEIGHT - STUB) * takers) / tallest);
  const across = (place: number) => `${(100 * place) / bands.length}%` as const;
  const margin = LABEL_MARGIN * bands.length;
  const labelPlace = Math.min(Math.max(own + 0.5, margin), bands.length - margin);
  const fillOf = (place: number) => {
    if (place === own) return colours.brand;
    return place < own ? withOpacity(colours.chart, 0.4) : colours.chartMuted;
  };
  const spoken = bands
    .filter(({ takers }) => takers > 0)
    .map(({ from, to, takers }) => {
      const range =
        from === to ? marksText(from) : `${marksText(from)} to ${marksText(Math.min(to, maxScore))}`;
      return `${range}: ${counted(takers, 'taker')}`;
    });

  return (
    <View
      accessible
      role="img"
      aria-label={`Takers by score. You scored ${marksText(score)}. ${spoken.join('; ')}.`}
    >
      <View className="h-7">
        <View className="absolute -ml-12 w-24 items-center" style={{ left: across(labelPlace) }}>
          <View className="rounded-full bg-brand px-2 py-0.5">
            <Text maxFontSizeMultiplier={1.2} className="font-extrabold text-xs text-on-fill">
              You {marksText(score)}
            </Text>
          </View>
        </View>
      </View>
      <Svg width="100%" height={HEIGHT}>
        <Line
          x1={across(own + 0.5)}
          x2={across(own + 0.5)}
          y1={0}
          y2={HEIGHT}
          stroke={colours.brand}
          strokeWidth={1.5}
          strokeDasharray={[3, 3]}
        />
        {bands.map(({ from, takers }, place) => (
          <Rect
            key={from}
            x={across(place + 0.08)}
            width={across(0.84)}
            y={HEIGHT - heightOf(takers)}
            // The rounded foot falls outside the picture.
            height={heightOf(takers) + 4}
            rx={4}
            fill={fillOf(place)}
          />
        ))}
      </Svg>
      <View className="flex-row justify-between border-t border-outline pt-1">
        <Text variant="caption">{marksText(bands[0]?.from ?? 0)}</Text>
        <Text variant="caption">Score</Text>
        <Text variant="caption">{maxScore}</Text>
      </View>
    </View>
  );
}
