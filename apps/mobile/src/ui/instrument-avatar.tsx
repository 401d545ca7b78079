import { View } from 'react-native';

import { CURRENCY_SYMBOLS, isKoreanMarket, useFormat, type NamedInstrument } from '~/format';
import { AVATAR_COLORS, CASH_AVATAR_COLOR } from '~/theme';

import { Text } from './text';

function getAvatarColor({ market, symbol }: NamedInstrument): string | undefined {
  if (market === 'CASH') {
    return CASH_AVATAR_COLOR;
  }
  const hash = [...symbol].reduce(
    (sum, character) => (sum * 17 + character.charCodeAt(0)) % 997,
    0,
  );
  return AVATAR_COLORS[hash % AVATAR_COLORS.length];
}

function getMonogram({ market, symbol }: NamedInstrument, title: string): string {
  if (market === 'CASH') {
    return symbol === 'KRW' ? CURRENCY_SYMBOLS.KRW : CURRENCY_SYMBOLS.USD;
  }
  return title.slice(0, isKoreanMarket(market) ? 1 : 2).toUpperCase();
}

/** A monogram whose color depends only on the symbol. */
export function InstrumentAvatar({ instrument }: { instrument: NamedInstrument }) {
  const { getInstrumentTitle } = useFormat();
  return (
    <View
      aria-hidden
      className="h-10 w-10 items-center justify-center rounded-input"
      style={{ backgroundColor: getAvatarColor(instrument) }}
    >
      <Text variant="caption" weight="bold" tone="white" allowFontScaling={false}>
        {getMonogram(instrument, getInstrumentTitle(instrument))}
      </Text>
    </View>
  );
}
