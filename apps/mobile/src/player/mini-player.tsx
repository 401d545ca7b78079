import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useStore } from 'zustand';

import { useAppNavigation } from '~/navigation';
import { usePreferences } from '~/preferences';
import { IconButton, BrandMark, Text } from '~/ui';

import { PlayButton } from './play-button';
import { formatPlaybackTime } from './playback.rules';
import { usePlayer } from './player-provider';

/** Shows the current track, unless its key is `hiddenAudioKey`. */
export function MiniPlayer({ hiddenAudioKey }: { hiddenAudioKey?: string }) {
  const { t } = useTranslation('player');
  const navigation = useAppNavigation();
  const { controller } = usePlayer();
  const track = useStore(controller.store, (state) => state.track);
  const positionSeconds = useStore(controller.store, (state) => Math.floor(state.positionSeconds));
  const rate = usePreferences((preferences) => preferences.playbackRate);
  if (track === null || track.audioKey === hiddenAudioKey) return null;

  const position = formatPlaybackTime(positionSeconds);
  const duration = formatPlaybackTime(track.durationSeconds);
  return (
    <View className="mx-2 my-1.5 flex-row items-center rounded-card border border-border bg-fill pr-1">
      <Pressable
        role="button"
        aria-label={t('openBrief', { title: track.typeLabel })}
        onPress={() => navigation.navigate('BriefReader', { briefId: track.briefId })}
        className="flex-1 flex-row items-center gap-3 p-2 active:opacity-60"
      >
        <BrandMark size={38} />
        <View className="flex-1">
          <Text weight="semibold" numberOfLines={1}>
            {track.typeLabel}
          </Text>
          <Text variant="caption" tone="secondary" numberOfLines={1} isNumeric>
            {`${position} / ${duration} · ${rate}×`}
          </Text>
        </View>
      </Pressable>
      <PlayButton track={track} variant="plain" />
      <IconButton
        icon={X}
        label={t('closePlayer')}
        variant="plain"
        onPress={() => controller.stop()}
      />
    </View>
  );
}
