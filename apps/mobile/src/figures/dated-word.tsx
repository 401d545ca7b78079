import type { Source } from '@portfolio-brief/api-client';
import { Pressable, View } from 'react-native';

import { Span, Text } from '~/ui';

import type { FigureSegment, Word } from './stored-text.rules';
import { getFigureTone, useFigureFormat } from './use-figure-format';

export type TextVariant = 'reading' | 'body' | 'heading';

// An ordinary space has no width at the end of a `Text`.
const NO_BREAK_SPACE = '\u00A0';
// Not blue, which is the color of a loss in the Korean convention.
const LINK_STYLE = { textDecorationLine: 'underline' } as const;
const FIGURE_HIT_SLOP = { top: 10, bottom: 10 };

interface DatedWordProps {
  word: Word;
  variant: TextVariant;
  isHighlighted: boolean;
  onFigurePress: (segment: FigureSegment) => void;
  onSourcePress: (source: Source) => void;
}

export function DatedWord({
  word,
  variant,
  isHighlighted,
  onFigurePress,
  onSourcePress,
}: DatedWordProps) {
  const { formatFigureDate, formatSegmentLabel, formatSegmentText } = useFigureFormat();
  const textProps = { variant, className: variant === 'body' ? 'leading-6' : '' };

  const segments = word.map((segment, index) => {
    const space = index === word.length - 1 ? NO_BREAK_SPACE : '';
    if (segment.kind !== 'figure') {
      const linkProps = segment.kind === 'source' && {
        style: LINK_STYLE,
        onPress: () => onSourcePress(segment.source),
      };
      return (
        <Text key={index} {...textProps} {...linkProps}>
          {formatSegmentText(segment) + space}
        </Text>
      );
    }
    const { figure, suffix } = segment;
    return (
      <Pressable
        key={index}
        role="button"
        aria-label={formatSegmentLabel(segment)}
        hitSlop={FIGURE_HIT_SLOP}
        onPress={() => onFigurePress(segment)}
        className="max-w-full flex-row flex-wrap items-center active:opacity-60"
      >
        <Text {...textProps}>
          <Span weight="semibold" tone={getFigureTone(figure)}>
            {formatSegmentText(segment)}
          </Span>
          {suffix + NO_BREAK_SPACE}
        </Text>
        <View className={`rounded-md px-1.5 py-px ${isHighlighted ? 'bg-card' : 'bg-fill'}`}>
          <Text variant="tag" weight="regular" tone="secondary">
            {formatFigureDate(figure)}
          </Text>
        </View>
        {space !== '' && <Text {...textProps}>{space}</Text>}
      </Pressable>
    );
  });

  return segments.length === 1 ? (
    segments
  ) : (
    <View className="max-w-full flex-row flex-wrap items-center">{segments}</View>
  );
}
