import type { Figure } from '@portfolio-brief/api-client';
import { useTranslation } from 'react-i18next';

import { getChangeTone, HIDDEN_AMOUNT, useFormat } from '~/format';
import type { Tone } from '~/ui';

import type { FigureSegment } from './stored-text.rules';

export function getFigureTone(figure: Figure): Tone {
  const tone = figure.is_signed ? getChangeTone(figure.value) : 'secondary';
  return tone === 'secondary' ? 'foreground' : tone;
}

export function useFigureFormat() {
  const { t } = useTranslation('figures');
  const { areAmountsHidden, formatDate, formatDateRange } = useFormat();

  function isHidden({ unit }: Figure): boolean {
    return areAmountsHidden && (unit === 'USD' || unit === 'KRW');
  }

  function formatFigureDate(figure: Figure, style: 'short' | 'full' = 'short'): string {
    const { start_date: startDate, trading_date: endDate } = figure;
    return startDate !== null && startDate !== endDate
      ? formatDateRange([startDate, endDate])
      : formatDate(endDate, style);
  }

  return {
    formatFigureDate,
    formatFigureValue: (figure: Figure, text: string) => (isHidden(figure) ? HIDDEN_AMOUNT : text),
    formatFigureLabel: ({ figure, text, suffix }: FigureSegment) =>
      t('datedFigure', {
        value: (isHidden(figure) ? t('hiddenAmount') : text) + suffix,
        date: formatFigureDate(figure),
      }),
  };
}
