import { useGetBriefSchedule, type Brief } from '@portfolio-brief/api-client';
import { useScrollToTop } from '@react-navigation/native';
import Headphones from 'lucide-react-native/icons/headphones';
import Plus from 'lucide-react-native/icons/plus';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, View } from 'react-native';

import { ConnectivityBanner, QueryErrorState, useIsOffline, useQueryError } from '~/api';
import { useFormat } from '~/format';
import { useAppNavigation } from '~/navigation';
import {
  Button,
  EmptyState,
  LargeHeader,
  ListCardItem,
  Screen,
  SectionHeader,
  useRefreshControl,
} from '~/ui';

import { BriefListSkeleton } from './brief-list-skeleton';
import { useBriefPages } from './brief-queries';
import { BriefRow } from './brief-row';
import { groupBySlotDate, type BriefSection } from './briefs.rules';
import { NextBriefLine } from './next-brief-line';

const CONTENT_STYLE = { paddingHorizontal: 16, paddingBottom: 24 };

type BriefPages = ReturnType<typeof useBriefPages>;

export function BriefsScreen() {
  const { t } = useTranslation('briefs');
  const { formatDate } = useFormat();
  const pages = useBriefPages();
  const schedule = useGetBriefSchedule();
  const refreshControl = useRefreshControl(() =>
    Promise.all([pages.refetch(), schedule.refetch()]),
  );
  const listRef = useRef<SectionList<Brief, BriefSection>>(null);
  useScrollToTop(listRef);

  function loadNextPage() {
    if (pages.hasNextPage && !pages.isFetchingNextPage && !pages.isFetchNextPageError) {
      void pages.fetchNextPage();
    }
  }

  return (
    <Screen>
      <LargeHeader title={t('title')} />
      <SectionList
        ref={listRef}
        sections={groupBySlotDate(pages.data ?? [])}
        keyExtractor={(brief) => brief.id}
        renderSectionHeader={({ section }) => (
          <View className="py-2.5">
            <SectionHeader title={formatDate(section.slotDate, 'weekday')} />
          </View>
        )}
        renderItem={({ item, index, section }) => (
          <ListCardItem isFirst={index === 0} isLast={index === section.data.length - 1}>
            <BriefRow brief={item} />
          </ListCardItem>
        )}
        ListHeaderComponent={
          <View className="gap-3">
            <NextBriefLine slots={schedule.data?.results ?? []} />
            {pages.data && <ConnectivityBanner />}
          </View>
        }
        ListEmptyComponent={<ListPlaceholder pages={pages} />}
        ListFooterComponent={<NextPageStatus pages={pages} />}
        onEndReached={loadNextPage}
        refreshControl={refreshControl}
        stickySectionHeadersEnabled={false}
        contentContainerStyle={CONTENT_STYLE}
      />
    </Screen>
  );
}

function ListPlaceholder({ pages }: { pages: BriefPages }) {
  const { t } = useTranslation('briefs');
  const navigation = useAppNavigation();
  const isOffline = useIsOffline();
  const error = useQueryError(pages);
  if (pages.data === undefined) {
    return error ? (
      <QueryErrorState error={error} onRetry={pages.refetch} />
    ) : (
      <BriefListSkeleton />
    );
  }
  return (
    <EmptyState icon={Headphones} title={t('empty.title')} message={t('empty.message')}>
      <Button
        icon={Plus}
        label={t('empty.action')}
        disabled={isOffline}
        onPress={() => navigation.navigate('AddHolding')}
      />
    </EmptyState>
  );
}

function NextPageStatus({ pages }: { pages: BriefPages }) {
  const { t } = useTranslation('briefs');
  if (!pages.hasNextPage) return null;
  return (
    <View className="pt-4">
      <Button
        variant="text"
        label={t('loadEarlier')}
        isLoading={pages.isFetchingNextPage}
        onPress={() => void pages.fetchNextPage()}
      />
    </View>
  );
}
