import { useMemo, useState } from 'react';
import { View, type LayoutRectangle } from 'react-native';

import { DatedParagraph } from './dated-paragraph';
import type { TextVariant } from './dated-word';
import { FigureSheet } from './figure-sheet';
import { parseStoredText, type FigureSegment, type StoredText } from './stored-text.rules';

interface DatedTextProps extends StoredText {
  variant?: TextVariant;
  /** The index of the paragraph to highlight. */
  activeIndex?: number;
  onParagraphPress?: (index: number) => void;
  /** Receives a paragraph's layout, relative to the top of the text. */
  onParagraphLayout?: (index: number, layout: LayoutRectangle) => void;
}

/** Draws generated text. Each figure carries its date, and opens a sheet that explains it. */
export function DatedText({
  body,
  figures,
  sources,
  variant = 'body',
  activeIndex,
  onParagraphPress,
  onParagraphLayout,
}: DatedTextProps) {
  const [selectedFigure, setSelectedFigure] = useState<FigureSegment | null>(null);
  const paragraphs = useMemo(
    () => parseStoredText({ body, figures, sources }),
    [body, figures, sources],
  );

  return (
    <View className={variant === 'body' ? 'gap-2' : ''}>
      {paragraphs.map((paragraph, index) => (
        <DatedParagraph
          key={index}
          paragraph={paragraph}
          variant={variant}
          isActive={index === activeIndex}
          onPress={onParagraphPress && (() => onParagraphPress(index))}
          onLayout={(event) => onParagraphLayout?.(index, event.nativeEvent.layout)}
          onFigurePress={setSelectedFigure}
        />
      ))}
      {selectedFigure && (
        <FigureSheet segment={selectedFigure} onClose={() => setSelectedFigure(null)} />
      )}
    </View>
  );
}
