import { useWindowDimensions } from 'react-native';

import { useFormat } from '~/format';

import { Text } from './text';

const MAX_FONT_SIZE = 38;
const SCREEN_PADDING = 40;
/** The average advance of a bold digit or separator, in ems. */
const CHARACTER_WIDTH = 0.6;

/** A screen's main amount. A long one shrinks to stay on one line, at a constant height. */
export function AmountHeadline({ children }: { children: string }) {
  const { width } = useWindowDimensions();
  const { formatSpokenLabel } = useFormat();
  const fittedFontSize = (width - SCREEN_PADDING) / (children.length * CHARACTER_WIDTH);
  return (
    <Text
      aria-label={formatSpokenLabel(children)}
      variant="display"
      isNumeric
      numberOfLines={1}
      adjustsFontSizeToFit
      style={{ fontSize: Math.min(MAX_FONT_SIZE, Math.floor(fittedFontSize)) }}
    >
      {children}
    </Text>
  );
}
