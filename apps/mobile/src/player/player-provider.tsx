import { createContext, useContext, useEffect, useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import { usePreferences } from '~/preferences';
import { useServices } from '~/services';
import { useOnSessionEnd } from '~/session';
import { showToast } from '~/ui';

import { AudioDownloads } from './audio-downloads';
import { PlaybackController } from './playback-controller';

interface Player {
  controller: PlaybackController;
  downloads: AudioDownloads;
}

const PlayerContext = createContext<Player | null>(null);

/** Owns playback above the navigator, so that audio continues across screens. */
export function PlayerProvider({ children }: PropsWithChildren) {
  const { i18n } = useTranslation();
  const { audioCache, audioPlayer } = useServices();
  const playbackRate = usePreferences((preferences) => preferences.playbackRate);
  const [player] = useState<Player>(() => {
    const downloads = new AudioDownloads(audioCache);
    const showError = () => showToast(i18n.t('playbackFailed', { ns: 'player' }));
    return { downloads, controller: new PlaybackController(audioPlayer, downloads, showError) };
  });
  const { controller, downloads } = player;

  useEffect(() => controller.subscribeToPlayer(), [controller]);
  useEffect(() => controller.setRate(playbackRate), [controller, playbackRate]);
  useEffect(() => void downloads.refresh(), [downloads]);
  useOnSessionEnd(() => {
    controller.stop();
    void downloads.clear();
  });

  return <PlayerContext value={player}>{children}</PlayerContext>;
}

export function usePlayer(): Player {
  const player = useContext(PlayerContext);
  if (player === null) {
    throw new Error('usePlayer was called outside PlayerProvider');
  }
  return player;
}
