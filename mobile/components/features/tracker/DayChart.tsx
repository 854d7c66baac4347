import { formatIndianDay } from '@mba/domain/india-time';
import type { ColourName } from '@mba/domain/look';
import { useState } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Line, Text as SvgText } from 'react-native-svg';
import { Card, Text } from '@/components/ui';
import { useColours } from '@/src/lib/theme';
import { dayLine, type Reading } from './day-line';

const HEIGHT = 148;
const MARGIN = { left: 40, right: 10, top: 12, bottom: 28 };
const FONT = { fontFamily: 'BeVietnamPro_400Regular', fontSize: 12 };

interface DayChartProps {
  title: string;
  readings: Reading[];
  range: [low: number, high: number];
  colour: ColourName;
  format: (value: number) => string;
}

const dayOf = ({ at }: Reading) => formatIndianDay(at, 'd MMM');

function Plot({ readings, range, colour, width }: DayChartProps & { width: number }) {
  const colours = useColours();
  const { points, links, pending } = dayLine(readings, range);
  const [low, high] = range;
  const xOf = (x: number) => MARGIN.left + x * (width - MARGIN.left - MARGIN.right);
  const yOf = (y: number) => HEIGHT - MARGIN.bottom - y * (HEIGHT - MARGIN.top - MARGIN.bottom);
  const [firstDay, lastDay] = [readings[0], readings.at(-1)].map((reading) => reading && dayOf(reading));
  const label = { ...FONT, fill: colours.secondary };
  const dayLabel = (day: string | undefined, x: number, textAnchor: 'start' | 'middle' | 'end') => (
    <SvgText {...label} x={xOf(x)} y={HEIGHT - 4} textAnchor={textAnchor}>
      {day}
    </SvgText>
  );
  return (
    <Svg width={width} height={HEIGHT}>
      {[low, low < 0 ? 0 : high / 2, high].map((tick) => {
        const y = yOf((tick - low) / (high - low));
        return (
          <G key={tick}>
            <Line
              x1={xOf(0)}
              x2={xOf(1)}
              y1={y}
              y2={y}
              stroke={tick === 0 ? colours.outline : colours.chartMuted}
            />
            <SvgText {...label} x={MARGIN.left - 12} y={y + 4} textAnchor="end">
              {tick}
            </SvgText>
          </G>
        );
      })}
      {pending.map((x, place) => (
        <Line
          key={place}
          x1={xOf(x)}
          x2={xOf(x)}
          y1={yOf(0)}
          y2={yOf(1)}
          stroke={colours.warning}
          strokeDasharray="2 4"
        />
      ))}
      {links.map(({ from, to, skipsDays }, place) => (
        <Line
          key={place}
          {...{ x1: xOf(from.x), y1: yOf(from.y), x2: xOf(to.x), y2: yOf(to.y) }}
          stroke={colours[colour]}
          strokeWidth={skipsDays ? 1.5 : 2.5}
          strokeDasharray={skipsDays ? '4 5' : undefined}
        />
      ))}
      {points.map(({ x, y }, place) => (
        <Circle key={place} cx={xOf(x)} cy={yOf(y)} r={4} fill={colours[colour]} stroke={colours.card} />
      ))}
      {firstDay === lastDay ? dayLabel(firstDay, 0.5, 'middle') : dayLabel(firstDay, 0, 'start')}
      {firstDay !== lastDay && dayLabel(lastDay, 1, 'end')}
    </Svg>
  );
}

export function DayChart(props: DayChartProps) {
  const { title, readings, format } = props;
  const [width, setWidth] = useState(0);
  const spell = (value: number | null) => (value === null ? 'pending' : format(value));
  const inWords = readings.map((reading) => `${dayOf(reading)}: ${spell(reading.value)}`).join('; ');
  return (
    <Card className="gap-2 rounded-row p-4">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Text variant="heading" role="heading">
          {title}
        </Text>
        <Text variant="hint">{`Latest: ${spell(readings.at(-1)?.value ?? null)}`}</Text>
      </View>
      <View
        accessible
        role="img"
        aria-label={`${title} by day. ${inWords}`}
        style={{ height: HEIGHT }}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        {width > 0 && <Plot {...props} width={width} />}
      </View>
    </Card>
  );
}
