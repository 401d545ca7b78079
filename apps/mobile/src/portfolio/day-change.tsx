import type { Currency, Portfolio } from '@portfolio-brief/api-client';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { getChangeTone, selectAmount, useFormat } from '~/format';
import { Icon, Text } from '~/ui';

import { DayChangeSheet } from './day-change-sheet';
import { getDayChangeDates, hasBreakdown } from './day-change.rules';

const LINE_CLASS_NAME = 'flex-row flex-wrap items-center gap-x-1.5 self-start';

interface DayChangeProps {
  portfolio: Portfolio;
  currency: Currency;
}

/** The day change, labelled with the trading dates that it covers. */
export function DayChange({ portfolio, currency }: DayChangeProps) {
  const { t } = useTranslation('portfolio');
  const format = useFormat();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const change = selectAmount(portfolio.day_change, currency);
  const percent = selectAmount(portfolio.day_change_pct, currency);
  if (change === null) {
    return null;
  }

  const canOpenBreakdown = hasBreakdown(portfolio, currency);
  const amountText = format.formatMoney(change, currency, { isSigned: true });
  const percentText = format.formatPercent(percent, { isSigned: true });
  const changeText = percent === null ? amountText : `${amountText} (${percentText})`;
  const dateText = format.formatDateRange(getDayChangeDates(portfolio, currency));
  const spokenLabel = format.formatSpokenLabel(t('breakdown.title'), changeText, dateText);
  const content = (
    <>
      <Text weight="semibold" tone={getChangeTone(change)} isNumeric>
        {changeText}
      </Text>
      <View className="flex-row items-center gap-0.5">
        <Text variant="caption" tone="secondary">
          {dateText}
        </Text>
        {canOpenBreakdown && <Icon icon={ChevronRight} size={14} tone="secondary" />}
      </View>
    </>
  );

  if (!canOpenBreakdown) {
    return (
      <View accessible aria-label={spokenLabel} className={LINE_CLASS_NAME}>
        {content}
      </View>
    );
  }
  return (
    <>
      {/* The negative margin gives a 44-point touch target the height of one line. */}
      <Pressable
        role="button"
        aria-label={spokenLabel}
        accessibilityHint={t('breakdown.hint')}
        onPress={() => setIsSheetVisible(true)}
        className={`${LINE_CLASS_NAME} z-10 -my-3 py-3 active:opacity-60`}
      >
        {content}
      </Pressable>
      <DayChangeSheet
        portfolio={portfolio}
        currency={currency}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
