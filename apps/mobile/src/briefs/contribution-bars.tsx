import type { Brief } from '@portfolio-brief/api-client';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View, type DimensionValue } from 'react-native';

import { getChangeTone, useFormat } from '~/format';
import { Text } from '~/ui';

import { getBarLayout } from './briefs.rules';

const BAR_CLASSES = { gain: 'bg-gain', loss: 'bg-loss', secondary: 'bg-secondary' };

const MAX_CHART_FONT_SCALE = 1.3;
/** The width of a tabular digit at the caption size. */
const CHARACTER_WIDTH = 8.2;
const SHORT_LABEL_MAX_LENGTH = 10;
const TEXT_PROPS = {
  variant: 'caption',
  weight: 'semibold',
  maxFontSizeMultiplier: MAX_CHART_FONT_SCALE,
} as const;

const toPercent = (fraction: number): DimensionValue => `${fraction * 100}%`;

export function ContributionBars({ brief }: { brief: Brief }) {
  const { t } = useTranslation('briefs');
  const { formatDate, formatDateRange, formatMoney } = useFormat();
  const { fontScale } = useWindowDimensions();
  const { contributions, contributions_date: endDate, contributions_start_date: startDate } = brief;
  if (contributions.length === 0 || endDate === null) return null;

  const title = t(brief.user_id === null ? 'sampleContributions' : 'contributions');
  const period = startDate === null ? formatDate(endDate) : formatDateRange([startDate, endDate]);
  const { axis, bars } = getBarLayout(contributions);
  const rows = bars.map((bar) => ({
    ...bar,
    amountText: formatMoney(bar.amount, bar.currency, { isSigned: true }),
    tone: getChangeTone(bar.amount),
  }));
  const summary = rows.map(({ label, amountText }) => `${label} ${amountText}`).join(', ');
  // One width for every amount keeps the axis at the same position in each row.
  const characterCount = Math.max(...rows.map(({ amountText }) => amountText.length));
  const amountWidth = characterCount * CHARACTER_WIDTH * Math.min(fontScale, MAX_CHART_FONT_SCALE);
  const hasLongLabel = rows.some(({ label }) => label.length > SHORT_LABEL_MAX_LENGTH);
  const labelWidthClass = hasLongLabel ? 'w-[40%]' : 'w-[31%]';

  return (
    <View
      accessible
      role="img"
      aria-label={`${title}, ${period}: ${summary}`}
      className="rounded-card bg-background px-3.5 py-3"
    >
      <View className="flex-row flex-wrap justify-between gap-x-3 pb-1">
        <Text {...TEXT_PROPS} tone="secondary">
          {title}
        </Text>
        <Text {...TEXT_PROPS} tone="secondary">
          {period}
        </Text>
      </View>
      {rows.map(({ label, amountText, tone, start, width }, index) => (
        <View key={index} className="flex-row items-center gap-2">
          <Text {...TEXT_PROPS} className={`min-w-0 shrink py-[3px] ${labelWidthClass}`}>
            {label}
          </Text>
          <View className="min-w-6 flex-1 justify-center self-stretch">
            <View className="absolute inset-y-0 w-px bg-border" style={{ left: toPercent(axis) }} />
            <View
              className={`h-2 min-w-[2px] rounded-full ${BAR_CLASSES[tone]}`}
              style={{ left: toPercent(start), width: toPercent(width) }}
            />
          </View>
          <Text
            {...TEXT_PROPS}
            tone={tone}
            isNumeric
            className="text-right"
            style={{ minWidth: amountWidth }}
          >
            {amountText}
          </Text>
        </View>
      ))}
    </View>
  );
}
