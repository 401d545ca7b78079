import { useGetReview } from '@portfolio-brief/api-client';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormat } from '~/format';
import { useAppNavigation } from '~/navigation';
import { AllocationBar, Card, Icon, Tag, Text } from '~/ui';

import { buildSegments } from './review.rules';

/** Home's summary of the review. It keeps its height while the review loads. */
export function ReviewCard() {
  const { t } = useTranslation('review');
  const navigation = useAppNavigation();
  const { formatPercent } = useFormat();
  const { data } = useGetReview();
  const review = data?.review;
  const isPending = Boolean(data?.update_due_at);

  let summary = isPending ? t('writing') : '';
  if (review) {
    const percent = formatPercent(review.concentration_top1_pct, { decimals: 1 });
    summary = t('topShare', { percent });
  }

  return (
    <Card className="gap-3" onPress={() => navigation.navigate('Review')}>
      <View className="flex-row items-center gap-2">
        <View className="flex-1 flex-row flex-wrap items-center gap-x-2 gap-y-1">
          <Text weight="semibold">{t('title')}</Text>
          <Text variant="caption" tone="secondary">
            {summary}
          </Text>
          {review && isPending && <Tag label={t('updatePendingShort')} />}
        </View>
        <Icon icon={ChevronRight} size={18} tone="secondary" />
      </View>
      {review ? (
        <AllocationBar segments={buildSegments(review.allocations.asset_class)} />
      ) : (
        <AllocationBar segments={[]} total={100} />
      )}
    </Card>
  );
}
