import { getGetBriefQueryKey, type Brief } from '@portfolio-brief/api-client';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Pressable, View } from 'react-native';

import { useIsOffline } from '~/api';
import { useFormat } from '~/format';
import { PlayButton, useTrackPlayback, useTrackPrefetch } from '~/player';
import { useColors } from '~/theme';
import { BrandGradient, Text } from '~/ui';

import { useBrief, useOpenBrief } from './brief-queries';
import { getListenMinutes } from './briefs.rules';
import { useBriefTrack } from './use-brief-track';

/** A ready brief. The card downloads its audio, so that it plays offline. */
export function BriefCard({ brief: listedBrief }: { brief: Brief }) {
  const { t } = useTranslation(['briefs', 'common']);
  const { formatDate } = useFormat();
  const isOffline = useIsOffline();
  const openBrief = useOpenBrief();
  const brief = useBriefWithAudio(listedBrief);
  const track = useBriefTrack(brief);
  const { isDownloaded } = useTrackPlayback(track);
  useTrackPrefetch(track);

  const isPreparing = brief.audio_status === 'pending' && !isOffline;
  const caption = `${t(`common:briefTypes.${brief.type}`)} · ${formatDate(brief.slot_date, 'weekday')}`;
  const listenTime =
    track && t('listenMinutes', { minutes: getListenMinutes(track.durationSeconds) });
  const audioCaption = [
    isDownloaded && t('downloaded'),
    listenTime ?? t(isPreparing ? 'audio.pending' : 'tapToRead'),
  ]
    .filter(Boolean)
    .join(' · ');

  return (
    <CardFrame>
      <Pressable
        role="button"
        aria-label={`${caption}. ${brief.headline}. ${audioCaption}`}
        onPress={() => openBrief(brief)}
        className="flex-1 justify-center gap-1 self-stretch p-4 pr-3 active:opacity-70"
      >
        <Text variant="caption" weight="semibold" tone="onBrand">
          {caption}
        </Text>
        <Text variant="heading" tone="white">
          {brief.headline}
        </Text>
        <Text variant="caption" tone="onBrand">
          {audioCaption}
        </Text>
      </Pressable>
      <PlayButton track={track} variant="onBrand" isPreparing={isPreparing} />
    </CardFrame>
  );
}

export function FirstBriefProgressCard() {
  const { t } = useTranslation('briefs');
  const colors = useColors();
  return (
    <CardFrame>
      <View accessible role="status" className="flex-1 gap-1 p-4">
        <Text variant="heading" tone="white">
          {t('writing.firstTitle')}
        </Text>
        <Text variant="caption" tone="onBrand">
          {t('writing.message')}
        </Text>
      </View>
      <View aria-hidden className="w-12">
        <ActivityIndicator color={colors.white} />
      </View>
    </CardFrame>
  );
}

function CardFrame({ children }: PropsWithChildren) {
  return (
    <View className="min-h-[120px] flex-row items-center overflow-hidden rounded-card pr-4">
      <BrandGradient />
      {children}
    </View>
  );
}

/** While the listed brief's audio is pending, requests the audio and waits for it. */
function useBriefWithAudio(listedBrief: Brief): Brief {
  const queryClient = useQueryClient();
  const isPending = listedBrief.audio_status === 'pending';
  const { data: fetchedBrief } = useBrief(listedBrief.id, { enabled: isPending });

  // The mini player opens the reader by id, which offline needs the brief in the cache.
  useEffect(() => {
    if (!isPending) queryClient.setQueryData(getGetBriefQueryKey(listedBrief.id), listedBrief);
  }, [queryClient, isPending, listedBrief]);

  const isSameGeneration = fetchedBrief?.generated_at === listedBrief.generated_at;
  return isPending && fetchedBrief && isSameGeneration ? fetchedBrief : listedBrief;
}
