import type { BriefType } from '@portfolio-brief/api-client';
import type { UseQueryResult } from '@tanstack/react-query';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import PenLine from 'lucide-react-native/icons/pen-line';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { QueryErrorState, useQueryError } from '~/api';
import { useAppNavigation, type ScreenProps } from '~/navigation';
import { useColors } from '~/theme';
import {
  Button,
  EmptyState,
  Header,
  Screen,
  ScreenScrollView,
  Skeleton,
  SkeletonGroup,
} from '~/ui';

import { BriefArticle } from './brief-article';
import { useBrief, useSlotBrief } from './brief-queries';
import { isBeingWritten } from './briefs.rules';

export function BriefReaderScreen({ route: { params } }: ScreenProps<'BriefReader'>) {
  return 'briefId' in params ? (
    <BriefReader key={params.briefId} briefId={params.briefId} />
  ) : (
    <SlotReader type={params.type} slotDate={params.slotDate} />
  );
}

/** A scheduled notification names a slot, whose brief may not exist yet. */
function SlotReader({ type, slotDate }: { type: BriefType; slotDate: string }) {
  const query = useSlotBrief(type, slotDate);
  const brief = query.data;
  if (brief) return <BriefReader key={brief.id} briefId={brief.id} />;
  return (
    <ReaderFrame type={type}>
      {brief === null ? <UnreadyBrief isInProgress /> : <Placeholder query={query} />}
    </ReaderFrame>
  );
}

function BriefReader({ briefId }: { briefId: string }) {
  const query = useBrief(briefId);
  const brief = query.data;
  return (
    <ReaderFrame type={brief?.type}>
      {brief === undefined && <Placeholder query={query} />}
      {brief?.status === 'ready' && <BriefArticle brief={brief} />}
      {brief && brief.status !== 'ready' && <UnreadyBrief isInProgress={isBeingWritten(brief)} />}
    </ReaderFrame>
  );
}

function ReaderFrame({ type, children }: PropsWithChildren<{ type: BriefType | undefined }>) {
  const { t } = useTranslation(['briefs', 'common']);
  return (
    <Screen surface="card">
      <Header title={type === undefined ? t('brief') : t(`common:briefTypes.${type}`)} />
      {children}
    </Screen>
  );
}

function Placeholder({ query }: { query: UseQueryResult }) {
  const error = useQueryError(query);
  return (
    <ScreenScrollView>
      {error ? (
        <QueryErrorState error={error} onRetry={query.refetch} />
      ) : (
        <SkeletonGroup className="gap-3 px-1">
          <Skeleton className="h-4 w-40" />
          <Skeleton className="h-14" />
          <Skeleton className="h-40" />
          <Skeleton className="h-5" />
          <Skeleton className="h-5" />
          <Skeleton className="h-5 w-2/3" />
        </SkeletonGroup>
      )}
    </ScreenScrollView>
  );
}

function UnreadyBrief({ isInProgress }: { isInProgress: boolean }) {
  const { t } = useTranslation('briefs');
  const navigation = useAppNavigation();
  const colors = useColors();
  const state = isInProgress ? 'writing' : 'failed';
  return (
    <ScreenScrollView>
      <EmptyState
        icon={isInProgress ? PenLine : CircleAlert}
        title={t(`${state}.title`)}
        message={t(`${state}.message`)}
      >
        {isInProgress && <ActivityIndicator aria-hidden color={colors.accent} />}
        <Button
          variant="text"
          label={t('seeAll')}
          onPress={() => navigation.popTo('Tabs', { screen: 'Briefs' })}
        />
      </EmptyState>
    </ScreenScrollView>
  );
}
