import type { Figure } from '@portfolio-brief/api-client';
import { useTranslation } from 'react-i18next';

import { getChangeTone, HIDDEN_AMOUNT, useFormat } from '~/format';
import type { Tone } from '~/ui';

import type { Segment } from './stored-text.rules';

export function getFigureTone(figure: Figure): Tone {
  const tone = figure.is_signed ? getChangeTone(figure.value) : 'secondary';
  return tone === 'secondary' ? 'foreground' : tone;
}

function isAmount(segment: Segment): boolean {
  if (segment.kind !== 'figure') return segment.kind === 'quantity';
  return segment.figure.unit === 'USD' || segment.figure.unit === 'KRW';
}

export function useFigureFormat() {
  const { t } = useTranslation('figures');
  const { areAmountsHidden, formatDate, formatDateRange } = useFormat();

  const isHidden = (segment: Segment) => areAmountsHidden && isAmount(segment);

  function formatSegmentText(segment: Segment): string {
    return isHidden(segment) ? HIDDEN_AMOUNT : segment.text;
  }

  /** The segment as a screen reader says it. */
  function formatSegmentLabel(segment: Segment): string {
    const text = isHidden(segment) ? t('hiddenAmount') : segment.text;
    if (segment.kind !== 'figure') return text;
    const date = formatFigureDate(segment.figure);
    return t('datedFigure', { value: text + segment.suffix, date });
  }

  function formatFigureDate(figure: Figure, style: 'short' | 'full' = 'short'): string {
    const { start_date: startDate, trading_date: endDate } = figure;
    return startDate !== null && startDate !== endDate
      ? formatDateRange([startDate, endDate])
      : formatDate(endDate, style);
  }

  return { formatFigureDate, formatSegmentLabel, formatSegmentText };
}
