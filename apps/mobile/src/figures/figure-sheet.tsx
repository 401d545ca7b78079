import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getChangeTone, useFormat } from '~/format';
import { Sheet, Text } from '~/ui';

import type { FigureSegment } from './stored-text.rules';
import { getFigureTone, useFigureFormat } from './use-figure-format';

const SIGNS_BY_TONE = { gain: '+', loss: '−', secondary: '' };

export function FigureSheet({ segment, onClose }: { segment: FigureSegment; onClose: () => void }) {
  const { t } = useTranslation(['figures', 'common']);
  const { formatTimestamp } = useFormat();
  const { formatFigureDate, formatSegmentText } = useFigureFormat();
  const { figure, text } = segment;
  // The stored text has the magnitude only, because its sentence gives the direction.
  const sign = figure.is_signed ? SIGNS_BY_TONE[getChangeTone(figure.value)] : '';

  return (
    <Sheet isVisible title={figure.label} onClose={onClose}>
      <Text variant="title" tone={getFigureTone(figure)} isNumeric>
        {formatSegmentText({ ...segment, text: sign + text })}
      </Text>
      <View>
        <DetailRow
          label={t(figure.start_date === null ? 'date' : 'period')}
          value={formatFigureDate(figure, 'full')}
        />
        <DetailRow label={t('measuredAt')} value={formatTimestamp(figure.as_of)} />
        {figure.market !== null && (
          <DetailRow label={t('market')} value={t(`common:markets.${figure.market}`)} />
        )}
      </View>
      <Text variant="caption" tone="secondary">
        {t(figure.market === null ? 'localTimeNote' : 'marketTimeNote')}
      </Text>
    </Sheet>
  );
}

function DetailRow({ label, value }: { label: string; value: string }) {
  return (
    <View
      accessible
      className="flex-row flex-wrap justify-between gap-x-4 border-t border-border py-3.5"
    >
      <Text tone="secondary">{label}</Text>
      <Text weight="semibold">{value}</Text>
    </View>
  );
}
