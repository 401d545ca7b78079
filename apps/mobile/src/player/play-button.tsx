import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Pressable, View } from 'react-native';

import { BRAND_GRADIENT, useColors } from '~/theme';

import type { BriefTrack } from './playback.rules';
import { useTrackPlayback } from './use-track-playback';

const VARIANTS = {
  primary: { className: 'h-[60px] w-[60px] bg-primary', iconSize: 26 },
  onBrand: { className: 'h-12 w-12 bg-white', iconSize: 20 },
  plain: { className: 'h-11 w-11', iconSize: 20 },
};

interface PlayButtonProps {
  track: BriefTrack | null;
  variant: keyof typeof VARIANTS;
  /** The server is still recording the audio. */
  isPreparing?: boolean;
}

export function PlayButton({ track, variant, isPreparing = false }: PlayButtonProps) {
  const { t } = useTranslation('player');
  const { white, foreground } = useColors();
  const { isLoading, isPlayable, isPlaying, togglePlayback } = useTrackPlayback(track);
  const { className, iconSize } = VARIANTS[variant];
  const color = { primary: white, onBrand: BRAND_GRADIENT[1], plain: foreground }[variant];
  const Glyph = isPlaying ? Pause : Play;
  const isBusy = isPreparing || (isLoading && isPlaying);

  return (
    <Pressable
      role="button"
      aria-label={t(isPlaying ? 'pause' : 'play')}
      aria-busy={isBusy}
      disabled={!isPlayable}
      onPress={togglePlayback}
      className={`items-center justify-center rounded-full active:opacity-70 ${className} ${isPlayable ? '' : 'opacity-40'}`}
    >
      <View aria-hidden>
        {isBusy ? (
          <ActivityIndicator color={color} />
        ) : (
          <Glyph size={iconSize} color={color} fill={color} />
        )}
      </View>
    </Pressable>
  );
}
