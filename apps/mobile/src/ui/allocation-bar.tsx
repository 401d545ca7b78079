import { useState } from 'react';
import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { useColors } from '~/theme';

const HEIGHT = 8;
const GAP = 2;
const MIN_SEGMENT_WIDTH = 4;

export interface AllocationSegment {
  key: string;
  weight: number;
  color: string;
}

interface AllocationBarProps {
  segments: readonly AllocationSegment[];
  /** The weight of a full bar. When it is given, a track shows the remainder. */
  total?: number;
}

function layOutSegments({ segments, total }: AllocationBarProps, barWidth: number) {
  const visibleSegments = segments.filter(({ weight }) => weight > 0);
  const totalWeight = total ?? visibleSegments.reduce((sum, { weight }) => sum + weight, 0);
  const sharedWidth = barWidth + GAP - visibleSegments.length * (MIN_SEGMENT_WIDTH + GAP);
  let nextX = 0;
  return visibleSegments.map(({ key, weight, color }) => {
    const x = nextX;
    const width = MIN_SEGMENT_WIDTH + (weight / totalWeight) * sharedWidth;
    nextX += width + GAP;
    return { key, color, x, width };
  });
}

/** A stacked bar. It is decorative: the text beside it states the weights. */
export function AllocationBar(props: AllocationBarProps) {
  const colors = useColors();
  const [barWidth, setBarWidth] = useState(0);
  return (
    <View
      aria-hidden
      onLayout={(event) => setBarWidth(event.nativeEvent.layout.width)}
      style={{ height: HEIGHT }}
    >
      {barWidth > 0 && (
        <Svg width={barWidth} height={HEIGHT}>
          {props.total !== undefined && (
            <Rect width={barWidth} height={HEIGHT} rx={HEIGHT / 2} fill={colors.fill} />
          )}
          {layOutSegments(props, barWidth).map(({ key, color, x, width }) => (
            <Rect key={key} x={x} width={width} height={HEIGHT} rx={HEIGHT / 2} fill={color} />
          ))}
        </Svg>
      )}
    </View>
  );
}
