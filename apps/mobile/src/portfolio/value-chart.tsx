import type { Currency } from '@portfolio-brief/api-client';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getChangeTone, useFormat } from '~/format';
import { LineChart, Span, Text } from '~/ui';

import { getChangePercent, type DatedAmount } from './value-history.rules';

const CHART_HEIGHT = 68;

interface ValueChartProps {
  points: readonly DatedAmount[];
  currency: Currency;
  onScrub: (point: DatedAmount | undefined) => void;
}

/** Keeps its height without data, so that the cards below do not move when the history arrives. */
export function ValueChart({ points, currency, onScrub }: ValueChartProps) {
  const { t } = useTranslation('portfolio');
  const { formatMoney, formatPercent, formatSpokenLabel } = useFormat();
  const first = points[0];
  const last = points.at(-1);
  const changePercent = getChangePercent(points);
  const tone = getChangeTone(changePercent);

  return (
    <View className="gap-1 pt-1">
      <View style={{ height: CHART_HEIGHT }}>
        {first && last && (
          <LineChart
            values={points.map(({ amount }) => Number(amount))}
            tone={tone}
            height={CHART_HEIGHT}
            accessibilityLabel={formatSpokenLabel(
              t('chartSummary', {
                first: formatMoney(first.amount, currency),
                last: formatMoney(last.amount, currency),
              }),
            )}
            onScrub={(index) => onScrub(index === null ? undefined : points[index])}
          />
        )}
      </View>
      <Text variant="tag" weight="regular" tone="secondary">
        {t('chartCaption')}{' '}
        {changePercent !== null && (
          <Span tone={tone} weight="semibold" isNumeric>
            {formatPercent(changePercent, { isSigned: true, decimals: 1 })}
          </Span>
        )}
      </Text>
    </View>
  );
}
