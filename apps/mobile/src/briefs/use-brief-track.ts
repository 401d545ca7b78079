import type { Brief } from '@portfolio-brief/api-client';
import { useTranslation } from 'react-i18next';

import { useFormat } from '~/format';
import { createAudioKey, type BriefTrack } from '~/player';

/** Returns null for a brief without audio. */
export function useBriefTrack(brief: Brief): BriefTrack | null {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { audio_url: audioUrl, audio_duration: durationSeconds, generated_at: generatedAt } = brief;
  if (audioUrl === null || durationSeconds === null || generatedAt === null) return null;

  return {
    briefId: brief.id,
    audioKey: createAudioKey(brief.id, generatedAt),
    audioUrl,
    durationSeconds,
    headline: brief.headline,
    typeLabel: t(`briefTypes.${brief.type}`),
    dateLabel: formatDate(brief.slot_date, 'weekday'),
  };
}
