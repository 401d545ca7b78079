import { useId, useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Circle, Defs, Line, LinearGradient, Path, Stop } from 'react-native-svg';

import { useServices } from '~/services';
import { useColors } from '~/theme';

import { getAreaPath, getChartPoints, getLinePath, getNearestIndex } from './line-chart.rules';
import type { Tone } from './text';

interface LineChartProps {
  values: readonly number[];
  tone: Tone;
  height: number;
  /** A summary of the series. */
  accessibilityLabel: string;
  /** Receives the index under the finger, and null on release. */
  onScrub: (index: number | null) => void;
}

export function LineChart({ values, tone, height, accessibilityLabel, onScrub }: LineChartProps) {
  const { haptics } = useServices();
  const colors = useColors();
  const gradientId = useId();
  const [width, setWidth] = useState(0);
  const [scrubbedIndex, setScrubbedIndex] = useState<number | null>(null);

  function selectIndex(index: number | null) {
    if (index === scrubbedIndex) {
      return;
    }
    if (index !== null) {
      haptics.notifySelection();
    }
    setScrubbedIndex(index);
    onScrub(index);
  }

  // A horizontal drag scrubs, and a vertical one is left to the scroll view.
  const scrubGesture = Gesture.Pan()
    .withTestId('chart-scrub')
    .runOnJS(true)
    .activeOffsetX([-4, 4])
    .failOffsetY([-12, 12])
    .onUpdate(({ x }) => selectIndex(getNearestIndex(x, width, values.length)))
    .onFinalize(() => {
      setScrubbedIndex(null);
      onScrub(null);
    });

  const color = colors[tone];
  const points = width > 0 && values.length > 1 ? getChartPoints(values, width, height) : [];
  const marker = points.at(scrubbedIndex ?? -1);

  return (
    <GestureDetector gesture={scrubGesture} touchAction="pan-y">
      <View
        accessible
        role="img"
        aria-label={accessibilityLabel}
        collapsable={false}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        style={{ height }}
      >
        {marker && (
          <Svg width={width} height={height}>
            <Defs>
              <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
                <Stop offset="0" stopColor={color} stopOpacity={0.2} />
                <Stop offset="1" stopColor={color} stopOpacity={0} />
              </LinearGradient>
            </Defs>
            <Path d={getAreaPath(points, height)} fill={`url(#${gradientId})`} />
            <Path
              d={getLinePath(points)}
              fill="none"
              stroke={color}
              strokeWidth={2}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
            {scrubbedIndex !== null && (
              <Line
                x1={marker.x}
                x2={marker.x}
                y1={0}
                y2={height}
                stroke={colors.secondary}
                strokeDasharray="3 3"
              />
            )}
            <Circle cx={marker.x} cy={marker.y} r={4} fill={color} />
          </Svg>
        )}
      </View>
    </GestureDetector>
  );
}
