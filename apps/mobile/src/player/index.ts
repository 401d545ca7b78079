export { MiniPlayer } from './mini-player';
export { PlayButton } from './play-button';
export { createAudioKey, type BriefTrack } from './playback.rules';
export { PlayerControls } from './player-controls';
export { PlayerProvider } from './player-provider';
export { useTrackPlayback, useTrackState } from './use-track-playback';
export { useTrackPrefetch } from './use-track-prefetch';
