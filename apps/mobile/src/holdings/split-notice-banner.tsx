import { useUndoHoldingSplit, type Holding, type SplitNotice } from '@portfolio-brief/api-client';
import { useQueryClient } from '@tanstack/react-query';
import Split from 'lucide-react-native/icons/split';
import { useTranslation } from 'react-i18next';

import { refreshHoldingQueries } from '~/api';
import { useFormat } from '~/format';
import { Banner, showToast } from '~/ui';

import { useHoldingErrorMessage } from './use-holding-error-message';

export function SplitNoticeBanner({ holding, notice }: { holding: Holding; notice: SplitNotice }) {
  const { t } = useTranslation('holdings');
  const { formatDate, formatQuantity } = useFormat();
  const queryClient = useQueryClient();
  const getErrorMessage = useHoldingErrorMessage();
  const { mutate, isPending } = useUndoHoldingSplit({
    mutation: {
      onSuccess: () => refreshHoldingQueries(queryClient),
      onError: (error) => showToast(getErrorMessage(error), 'error'),
    },
  });

  const { numerator, denominator, date } = notice;
  function undoSplit() {
    if (!isPending) {
      mutate({ id: holding.id, data: { date } });
    }
  }

  return (
    <Banner
      icon={Split}
      title={t(numerator > denominator ? 'split.title' : 'split.reverseTitle', {
        numerator,
        denominator,
        date: formatDate(date),
      })}
      message={t('split.message', {
        previous: formatQuantity(notice.previous_quantity),
        current: formatQuantity(holding.quantity),
      })}
      action={{ label: t('split.undo'), onPress: undoSplit }}
    />
  );
}
