import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { setPreferences, usePreferences } from '~/preferences';
import { useColors } from '~/theme';
import { Text } from '~/ui';

import { DownloadButton } from './download-button';
import { PlayButton } from './play-button';
import { getNextRate, SKIP_SECONDS, type BriefTrack } from './playback.rules';
import { SeekBar } from './seek-bar';
import { useTrackPlayback } from './use-track-playback';

const BOTTOM_PADDING = 12;

interface PlayerControlsProps {
  track: BriefTrack | null;
  isPreparing: boolean;
  /** Replaces the seek bar while the track cannot play. */
  unplayableMessage: string;
}

export function PlayerControls({ track, isPreparing, unplayableMessage }: PlayerControlsProps) {
  const insets = useSafeAreaInsets();
  const { isPlayable, skipBy } = useTrackPlayback(track);

  return (
    <View
      className="border-t border-border bg-card px-5"
      style={{ paddingBottom: insets.bottom + BOTTOM_PADDING }}
    >
      <View className="min-h-[50px] justify-center">
        {track !== null && isPlayable ? (
          <SeekBar track={track} />
        ) : (
          <Text role="status" variant="caption" tone="secondary" className="py-1.5 text-center">
            {unplayableMessage}
          </Text>
        )}
      </View>
      <View className="flex-row items-center justify-between">
        <SpeedButton />
        <SkipButton offsetSeconds={-SKIP_SECONDS} disabled={!isPlayable} onSkip={skipBy} />
        <PlayButton track={track} variant="primary" isPreparing={isPreparing} />
        <SkipButton offsetSeconds={SKIP_SECONDS} disabled={!isPlayable} onSkip={skipBy} />
        <View className="w-14 items-end">
          <DownloadButton track={track} />
        </View>
      </View>
    </View>
  );
}

function SpeedButton() {
  const { t } = useTranslation('player');
  const rate = usePreferences((preferences) => preferences.playbackRate);
  return (
    <Pressable
      role="button"
      aria-label={t('speed', { rate })}
      onPress={() => setPreferences({ playbackRate: getNextRate(rate) })}
      className="h-11 w-14 justify-center active:opacity-60"
    >
      <View className="h-9 items-center justify-center rounded-full bg-fill">
        <Text weight="semibold" numberOfLines={1} maxFontSizeMultiplier={1.2}>
          {rate}×
        </Text>
      </View>
    </Pressable>
  );
}

interface SkipButtonProps {
  offsetSeconds: number;
  disabled: boolean;
  onSkip: (offsetSeconds: number) => void;
}

function SkipButton({ offsetSeconds, disabled, onSkip }: SkipButtonProps) {
  const { t } = useTranslation('player');
  const colors = useColors();
  const seconds = Math.abs(offsetSeconds);
  const Glyph = offsetSeconds < 0 ? RotateCcw : RotateCw;
  return (
    <Pressable
      role="button"
      aria-label={t(offsetSeconds < 0 ? 'skipBack' : 'skipForward', { seconds })}
      disabled={disabled}
      onPress={() => onSkip(offsetSeconds)}
      className={`h-11 w-11 items-center justify-center active:opacity-60 ${disabled ? 'opacity-40' : ''}`}
    >
      <Glyph size={38} strokeWidth={1.4} color={colors.foreground} />
      <Text variant="tag" weight="bold" allowFontScaling={false} className="absolute">
        {seconds}
      </Text>
    </Pressable>
  );
}
