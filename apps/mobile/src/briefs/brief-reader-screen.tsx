import type { BriefType } from '@portfolio-brief/api-client';
import type { UseQueryResult } from '@tanstack/react-query';
import CalendarX from 'lucide-react-native/icons/calendar-x';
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
import { isBeingWritten, isSlotExpired } from './briefs.rules';

const UNREADY_ICONS = { writing: PenLine, failed: CircleAlert, skipped: CalendarX };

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
  // The response's time, not the current time: a cached empty result may predate the brief.
  const isSkipped = isSlotExpired(type, slotDate, query.dataUpdatedAt);
  return (
    <ReaderFrame type={type}>
      {brief === null ? (
        <UnreadyBrief state={isSkipped ? 'skipped' : 'writing'} />
      ) : (
        <Placeholder query={query} />
      )}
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
      {brief && brief.status !== 'ready' && (
        <UnreadyBrief state={isBeingWritten(brief) ? 'writing' : 'failed'} />
      )}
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

function UnreadyBrief({ state }: { state: keyof typeof UNREADY_ICONS }) {
  const { t } = useTranslation('briefs');
  const navigation = useAppNavigation();
  const colors = useColors();
  return (
    <ScreenScrollView>
      <EmptyState
        icon={UNREADY_ICONS[state]}
        title={t(`${state}.title`)}
        message={t(`${state}.message`)}
      >
        {state === 'writing' && <ActivityIndicator aria-hidden color={colors.accent} />}
        <Button
          variant="text"
          label={t('seeAll')}
          onPress={() => navigation.popTo('Tabs', { screen: 'Briefs' })}
        />
      </EmptyState>
    </ScreenScrollView>
  );
}
