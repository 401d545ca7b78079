import { useTranslation } from 'react-i18next';
import { Pressable, View, type ViewProps } from 'react-native';

import { DatedWord, type TextVariant } from './dated-word';
import type { FigureSegment, Paragraph } from './stored-text.rules';
import { useFigureFormat } from './use-figure-format';
import { useOpenSource } from './use-open-source';

interface DatedParagraphProps {
  paragraph: Paragraph;
  variant: TextVariant;
  isActive: boolean;
  onPress: (() => void) | undefined;
  onLayout: ViewProps['onLayout'];
  onFigurePress: (segment: FigureSegment) => void;
}

/**
 * Lays words out in a wrapping row. Inside one `Text`, Android breaks Korean within a word, and an
 * inline chip sits at a different height on each platform.
 */
export function DatedParagraph({
  paragraph: { words, isHeading },
  variant,
  isActive,
  onPress,
  onLayout,
  onFigurePress,
}: DatedParagraphProps) {
  const { t } = useTranslation('figures');
  const { formatSegmentLabel } = useFigureFormat();
  const openSource = useOpenSource();

  // A screen reader reads the paragraph as one element, and offers its references as actions.
  const actionsById = new Map<string, { label: string; run: () => void }>();
  for (const segment of words.flat()) {
    if (segment.kind === 'figure') {
      const label = t('showFigure', { label: segment.figure.label });
      actionsById.set(segment.figure.id, { label, run: () => onFigurePress(segment) });
    } else if (segment.kind === 'source') {
      const label = t('openSource', { title: segment.source.title });
      actionsById.set(segment.source.id, { label, run: () => openSource(segment.source) });
    }
  }

  const Container = onPress ? Pressable : View;
  const spacingClass = variant === 'reading' ? '-mx-2.5 px-2.5 py-2' : '';
  return (
    <Container
      accessible
      role={isHeading ? 'heading' : undefined}
      aria-label={words.map((word) => word.map(formatSegmentLabel).join('')).join(' ')}
      aria-selected={isActive}
      accessibilityActions={[...actionsById].map(([name, { label }]) => ({ name, label }))}
      onAccessibilityAction={(event) => actionsById.get(event.nativeEvent.actionName)?.run()}
      onPress={onPress}
      onLayout={onLayout}
      className={`flex-row flex-wrap rounded-input ${spacingClass} ${isActive ? 'bg-accent-soft' : ''}`}
    >
      {words.map((word, index) => (
        <DatedWord
          key={index}
          word={word}
          variant={isHeading ? 'heading' : variant}
          isHighlighted={isActive}
          onFigurePress={onFigurePress}
          onSourcePress={openSource}
        />
      ))}
    </Container>
  );
}
