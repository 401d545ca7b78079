export const SKIP_SECONDS = 15;
const PLAYBACK_RATES = [0.75, 1, 1.25, 1.5, 2] as const;

export interface BriefTrack {
  briefId: string;
  /** Identifies one generation of the brief's audio. */
  audioKey: string;
  audioUrl: string;
  durationSeconds: number;
  headline: string;
  /** The brief's type, such as "US close". */
  typeLabel: string;
  dateLabel: string;
}

/** A first brief is rewritten under the same id, and a signed URL changes on every request. */
export function createAudioKey(briefId: string, generatedAt: string): string {
  return `${briefId}_${Date.parse(generatedAt)}`;
}

export function getNextRate(rate: number): number {
  return PLAYBACK_RATES.find((candidate) => candidate > rate) ?? PLAYBACK_RATES[0];
}

export function clampPosition(positionSeconds: number, durationSeconds: number): number {
  return Math.min(Math.max(positionSeconds, 0), durationSeconds);
}

/** Formats whole seconds as `m:ss`. */
export function formatPlaybackTime(seconds: number): string {
  const wholeSeconds = Math.max(Math.floor(seconds), 0);
  return `${Math.floor(wholeSeconds / 60)}:${String(wholeSeconds % 60).padStart(2, '0')}`;
}
