import type { Brief, BriefType } from '@portfolio-brief/api-client';
import type { LucideIcon } from 'lucide-react-native';
import Coffee from 'lucide-react-native/icons/coffee';
import Landmark from 'lucide-react-native/icons/landmark';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Sun from 'lucide-react-native/icons/sun';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Sunset from 'lucide-react-native/icons/sunset';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { useFormat } from '~/format';
import { useTrackPlayback } from '~/player';
import { IconTile, Text } from '~/ui';

import { useOpenBrief } from './brief-queries';
import { getListenMinutes, isBeingWritten } from './briefs.rules';
import { useBriefTrack } from './use-brief-track';

const ICONS_BY_TYPE: Record<BriefType, LucideIcon> = {
  us_pre: Sunrise,
  us_mid: Sun,
  us_close: Sunset,
  kr_open: Landmark,
  kr_close: Landmark,
  weekend: Coffee,
  first: Sparkles,
};

export function BriefRow({ brief }: { brief: Brief }) {
  const { t } = useTranslation(['briefs', 'common']);
  const { formatDate } = useFormat();
  const openBrief = useOpenBrief();
  const track = useBriefTrack(brief);
  const { isDownloaded } = useTrackPlayback(track);

  const isReady = brief.status === 'ready';
  const typeLabel = t(`common:briefTypes.${brief.type}`);
  const title = isReady
    ? brief.headline
    : t(isBeingWritten(brief) ? 'writing.title' : 'failed.title');
  const caption = [
    t('dataAsOf', { date: formatDate(brief.data_as_of) }),
    track && t('minutes', { minutes: getListenMinutes(track.durationSeconds) }),
    isDownloaded && t('downloaded'),
  ]
    .filter(Boolean)
    .join(' · ');

  return (
    <Pressable
      role="button"
      aria-label={`${typeLabel}. ${title}. ${caption}`}
      onPress={() => openBrief(brief)}
      className="flex-row gap-3 py-3.5 active:opacity-60"
    >
      <IconTile icon={ICONS_BY_TYPE[brief.type]} />
      <View className="flex-1 gap-0.5">
        <Text variant="caption" weight="semibold" tone="secondary">
          {typeLabel}
        </Text>
        <Text weight="semibold" tone={isReady ? 'foreground' : 'secondary'}>
          {title}
        </Text>
        <Text variant="caption" tone="secondary">
          {caption}
        </Text>
      </View>
    </Pressable>
  );
}
