import type { SkippedRow } from '@portfolio-brief/api-client';
import { useTranslation } from 'react-i18next';

import { ListRow, Tag } from '~/ui';

export function SkippedPositionRow({ row }: { row: SkippedRow }) {
  const { t } = useTranslation('imports');
  const explanation = t(`skipReasons.${row.reason}`);
  const reason = row.value === null ? explanation : `“${row.value}” · ${explanation}`;
  const location = row.row_number === null ? null : t('rowNumber', { number: row.row_number });
  return (
    <ListRow
      accessibilityLabel={[row.label, location, reason].filter(Boolean).join(', ')}
      title={row.label}
      tags={location !== null && <Tag label={location} />}
      subtitle={reason}
    />
  );
}
