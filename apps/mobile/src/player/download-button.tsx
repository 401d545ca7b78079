import CircleArrowDown from 'lucide-react-native/icons/circle-arrow-down';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { useStore } from 'zustand';

import { useColors } from '~/theme';
import { Icon, IconButton, showToast } from '~/ui';

import type { BriefTrack } from './playback.rules';
import { usePlayer } from './player-provider';
import { useTrackPlayback } from './use-track-playback';

export function DownloadButton({ track }: { track: BriefTrack | null }) {
  const { t } = useTranslation('player');
  const colors = useColors();
  const { downloads } = usePlayer();
  const { isDownloaded, isPlayable } = useTrackPlayback(track);
  const isDownloading = useStore(
    downloads.store,
    ({ pendingKeys }) => track !== null && pendingKeys.includes(track.audioKey),
  );

  function downloadTrack() {
    if (track === null) return;
    downloads.download(track.audioKey, track.audioUrl).catch(() => showToast(t('downloadFailed')));
  }

  if (isDownloaded || isDownloading) {
    return (
      <View
        accessible
        role="img"
        aria-label={t(isDownloaded ? 'downloaded' : 'downloading')}
        className="h-11 w-11 items-center justify-center"
      >
        {isDownloaded ? (
          <Icon icon={CircleCheck} tone="accent" />
        ) : (
          <ActivityIndicator color={colors.secondary} />
        )}
      </View>
    );
  }
  return (
    <IconButton
      icon={CircleArrowDown}
      label={t('download')}
      variant="plain"
      disabled={!isPlayable}
      onPress={downloadTrack}
    />
  );
}
