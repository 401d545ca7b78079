import type { AskMessage } from '@portfolio-brief/api-client';
import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import { Banner, Skeleton, SkeletonGroup } from '~/ui';

import { MessageRow } from './message-row';
import type { useThread } from './use-thread';

interface ThreadListProps {
  thread: ReturnType<typeof useThread>;
  /** Shown after the newest message. */
  status: ReactElement;
  isAnswerPending: boolean;
}

/** The list is inverted, so it opens on the newest message and loads earlier pages upward. */
export function ThreadList({ thread, status, isAnswerPending }: ThreadListProps) {
  const { t } = useTranslation(['ask', 'common']);
  const listRef = useRef<FlatList<AskMessage>>(null);

  useEffect(() => {
    if (isAnswerPending) {
      listRef.current?.scrollToOffset({ offset: 0, animated: false });
    }
  }, [isAnswerPending]);

  function loadEarlierMessages() {
    if (thread.hasNextPage && !thread.isFetching) {
      void thread.fetchNextPage();
    }
  }

  const earlierPageStatus = thread.isFetchNextPageError ? (
    <Banner
      tone="warning"
      message={t('earlierMessagesFailed')}
      action={{ label: t('common:retry'), onPress: loadEarlierMessages }}
    />
  ) : (
    <ThreadSkeleton />
  );

  return (
    <FlatList
      ref={listRef}
      inverted
      data={thread.data}
      keyExtractor={(message) => message.id}
      renderItem={({ item }) => <MessageRow message={item} />}
      ListHeaderComponent={status}
      ListFooterComponent={thread.hasNextPage ? earlierPageStatus : null}
      onEndReached={thread.isFetchNextPageError ? undefined : loadEarlierMessages}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow justify-end px-4 pt-3"
    />
  );
}

export function ThreadSkeleton() {
  return (
    <SkeletonGroup className="gap-3 pt-5">
      <Skeleton className="h-10 w-3/5 self-end" />
      <View className="flex-row gap-2.5">
        <Skeleton className="h-7 w-7" />
        <View className="flex-1 gap-2.5 pt-1.5">
          <Skeleton className="h-4 w-full" />
          <Skeleton className="h-4 w-full" />
          <Skeleton className="h-4 w-1/2" />
        </View>
      </View>
    </SkeletonGroup>
  );
}
