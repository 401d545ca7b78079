import type { Brief } from '@portfolio-brief/api-client';
import { useTranslation } from 'react-i18next';
import { View, type DimensionValue } from 'react-native';

import { getChangeTone, useFormat } from '~/format';
import { Text } from '~/ui';

import { getBarLayout } from './briefs.rules';

const BAR_CLASSES = { gain: 'bg-gain', loss: 'bg-loss', secondary: 'bg-secondary' };

const toPercent = (fraction: number): DimensionValue => `${fraction * 100}%`;

export function ContributionBars({ brief }: { brief: Brief }) {
  const { t } = useTranslation('briefs');
  const { formatDate, formatDateRange, formatMoney } = useFormat();
  const { contributions, contributions_date: endDate, contributions_start_date: startDate } = brief;
  if (contributions.length === 0 || endDate === null) return null;

  const title = t(brief.user_id === null ? 'sampleContributions' : 'contributions');
  const period = startDate === null ? formatDate(endDate) : formatDateRange([startDate, endDate]);
  const { axis, extents } = getBarLayout(contributions);
  const rows = contributions.map(({ label, amount, currency }) => ({
    label,
    amountText: formatMoney(amount, currency, { isSigned: true }),
    tone: getChangeTone(amount),
  }));
  const summary = rows.map(({ label, amountText }) => `${label} ${amountText}`).join(', ');

  // Three columns, so that the widest label and the widest amount set the width of every bar's row.
  return (
    <View
      accessible
      role="img"
      aria-label={`${title}, ${period}: ${summary}`}
      className="gap-1 rounded-card bg-background px-3.5 py-3"
    >
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text variant="caption" weight="semibold" tone="secondary">
          {title}
        </Text>
        <Text variant="caption" weight="semibold" tone="secondary">
          {period}
        </Text>
      </View>
      <View className="flex-row gap-3">
        <View className="max-w-[40%] shrink">
          {rows.map(({ label }, index) => (
            <Text
              key={index}
              variant="caption"
              weight="semibold"
              numberOfLines={1}
              className="py-[3px]"
            >
              {label}
            </Text>
          ))}
        </View>
        <View className="flex-1">
          <View className="absolute inset-y-0 w-px bg-border" style={{ left: toPercent(axis) }} />
          {extents.map(({ start, width }, index) => (
            <View key={index} className="flex-1 justify-center">
              <View
                className={`h-2 min-w-[2px] rounded-full ${BAR_CLASSES[rows[index]?.tone ?? 'secondary']}`}
                style={{ left: toPercent(start), width: toPercent(width) }}
              />
            </View>
          ))}
        </View>
        <View className="items-end">
          {rows.map(({ amountText, tone }, index) => (
            <Text
              key={index}
              variant="caption"
              weight="semibold"
              tone={tone}
              isNumeric
              className="py-[3px]"
            >
              {amountText}
            </Text>
          ))}
        </View>
      </View>
    </View>
  );
}
