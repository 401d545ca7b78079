import type { Brief } from '@portfolio-brief/api-client';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { useIsOffline } from '~/api';
import { DatedText, SourceList } from '~/figures';
import { useFormat } from '~/format';
import { useBriefOpened } from '~/notifications';
import { MiniPlayer, PlayerControls, useTrackPlayback, useTrackState } from '~/player';
import { Text } from '~/ui';

import { getSpokenIndex } from './briefs.rules';
import { ContributionBars } from './contribution-bars';
import { useBriefTrack } from './use-brief-track';
import { useFollowScroll } from './use-follow-scroll';

/** A ready brief's text, with the player below it. */
export function BriefArticle({ brief }: { brief: Brief }) {
  const { t } = useTranslation(['briefs', 'common']);
  const { formatDate } = useFormat();
  const isOffline = useIsOffline();
  const track = useBriefTrack(brief);
  const { isPlayable, seekTo } = useTrackPlayback(track);
  const spokenIndex = useTrackState(track, (state) =>
    state.track === null ? -1 : getSpokenIndex(brief.paragraph_timings, state.positionSeconds),
  );
  const { scrollRef, scrollProps, recordTextLayout, recordParagraphLayout, resumeFollowing } =
    useFollowScroll(spokenIndex);
  useBriefOpened(brief);

  function seekToParagraph(index: number) {
    const timing = brief.paragraph_timings[index];
    if (timing === undefined) return;
    resumeFollowing();
    seekTo(timing.start);
  }

  const isPreparing = brief.audio_status === 'pending' && !isOffline;
  const unplayableReason = brief.audio_status === 'unavailable' ? 'unavailable' : 'offline';

  return (
    <>
      <ScrollView ref={scrollRef} {...scrollProps} contentContainerClassName="gap-2 px-5 pb-6">
        <View className="gap-1 pb-1">
          <Text variant="caption" tone="secondary">
            {t('dataAsOf', { date: formatDate(brief.data_as_of, 'full') })}
          </Text>
          <Text role="heading" variant="headline">
            {brief.headline}
          </Text>
        </View>
        <ContributionBars brief={brief} />
        <View onLayout={recordTextLayout}>
          <DatedText
            variant="reading"
            body={brief.body}
            figures={brief.figures}
            sources={brief.sources}
            activeIndex={spokenIndex}
            onParagraphPress={isPlayable ? seekToParagraph : undefined}
            onParagraphLayout={recordParagraphLayout}
          />
        </View>
        {brief.sources.length > 0 && (
          <View className="gap-2.5 pt-2">
            <Text role="heading" variant="heading">
              {t('sources')}
            </Text>
            <SourceList sources={brief.sources} />
          </View>
        )}
        <Text variant="caption" tone="secondary" className="pt-2 text-center">
          {t('common:noAdvice')}
        </Text>
      </ScrollView>
      <MiniPlayer hiddenAudioKey={track?.audioKey} />
      <PlayerControls
        track={track}
        isPreparing={isPreparing}
        unplayableMessage={t(`audio.${isPreparing ? 'pending' : unplayableReason}`)}
      />
    </>
  );
}
