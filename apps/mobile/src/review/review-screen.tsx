import { useGetReview, type Review } from '@portfolio-brief/api-client';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';

import { ConnectivityBanner, QueryErrorState, useIsOffline, useQueryError } from '~/api';
import { DatedText } from '~/figures';
import { useFormat } from '~/format';
import { useAppNavigation } from '~/navigation';
import {
  Banner,
  Button,
  Card,
  EmptyState,
  Header,
  Screen,
  ScreenScrollView,
  Skeleton,
  SkeletonGroup,
  Text,
} from '~/ui';

import { AllocationCard } from './allocation-card';
import { ConcentrationCard } from './concentration-card';
import { splitSections } from './review.rules';

const ALLOCATION_NAMES = ['asset_class', 'sector', 'currency'] as const;

export function ReviewScreen() {
  const { t } = useTranslation('review');
  const query = useGetReview();
  const { data, refetch } = query;
  const error = useQueryError(query);

  function renderContent() {
    if (data === undefined) {
      return error ? <QueryErrorState error={error} onRetry={refetch} /> : <ReviewSkeleton />;
    }
    if (data.review) {
      return <ReviewContent review={data.review} updateDueAt={data.update_due_at} />;
    }
    if (data.update_due_at) {
      return <EmptyState icon={ChartPie} title={t('writing')} message={t('writingMessage')} />;
    }
    return <NoReview />;
  }

  return (
    <Screen>
      <Header title={t('title')} />
      <ScreenScrollView onRefresh={refetch}>{renderContent()}</ScreenScrollView>
    </Screen>
  );
}

function ReviewContent({ review, updateDueAt }: { review: Review; updateDueAt: string | null }) {
  const { t } = useTranslation(['review', 'common']);
  const { formatDate, formatTimestamp } = useFormat();
  return (
    <>
      <Text variant="caption" tone="secondary" className="text-center">
        {t('written', {
          date: formatTimestamp(review.created_at, 'weekdayDate'),
          dataDate: formatDate(review.data_as_of, 'short'),
        })}
      </Text>
      <ConnectivityBanner />
      {updateDueAt && (
        <Banner
          icon={Clock}
          message={t('updatePending', { time: formatTimestamp(updateDueAt, 'time') })}
        />
      )}
      <ConcentrationCard review={review} />
      {ALLOCATION_NAMES.map((name) => (
        <AllocationCard
          key={name}
          title={t(`allocations.${name}`)}
          shares={review.allocations[name]}
        />
      ))}
      {splitSections(review.body).map((section) => (
        <Card key={section}>
          <DatedText body={section} figures={review.figures} />
        </Card>
      ))}
      <Text variant="caption" tone="secondary" className="text-center">
        {t('common:noAdvice')}
      </Text>
    </>
  );
}

function NoReview() {
  const { t } = useTranslation('review');
  const navigation = useAppNavigation();
  const isOffline = useIsOffline();
  return (
    <>
      <ConnectivityBanner />
      <EmptyState icon={ChartPie} title={t('emptyTitle')} message={t('emptyMessage')}>
        <Button
          label={t('addHolding')}
          disabled={isOffline}
          onPress={() => navigation.navigate('AddHolding')}
        />
      </EmptyState>
    </>
  );
}

function ReviewSkeleton() {
  return (
    <SkeletonGroup className="gap-3">
      <Skeleton className="h-[18px] w-48 self-center" />
      {['concentration', ...ALLOCATION_NAMES].map((name) => (
        <Card key={name} className="gap-4">
          <Skeleton className="h-4 w-28" />
          <Skeleton className="h-2 w-full" />
          <Skeleton className="h-10 w-2/3" />
        </Card>
      ))}
    </SkeletonGroup>
  );
}
