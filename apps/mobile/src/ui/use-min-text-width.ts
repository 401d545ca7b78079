import { useWindowDimensions } from 'react-native';

const MIN_LINE_LENGTH = 9;
/** The average advance of an amount's characters, in points. */
const CHARACTER_WIDTHS = { body: 9.3, caption: 7.5 };

/**
 * Estimates the width below which a word or an amount in `text` would break.
 * As a `flexBasis` in a wrapping row, it moves the next item to a new line instead.
 */
export function useMinTextWidth(text: string, variant: keyof typeof CHARACTER_WIDTHS): number {
  const { fontScale } = useWindowDimensions();
  const wordLengths = text.split(' ').map((word) => word.length);
  const lineLength = Math.max(Math.min(MIN_LINE_LENGTH, text.length), ...wordLengths);
  return lineLength * CHARACTER_WIDTHS[variant] * fontScale;
}
