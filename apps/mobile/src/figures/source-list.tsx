import type { Source } from '@portfolio-brief/api-client';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import { Pressable, View } from 'react-native';

import { useFormat } from '~/format';
import { isHttpUrl } from '~/services';
import { Icon, Text } from '~/ui';

import { useOpenSource } from './use-open-source';

export function SourceList({ sources }: { sources: readonly Source[] }) {
  const { formatDate } = useFormat();
  const openSource = useOpenSource();

  return (
    <View>
      {sources.map((source) => {
        const isLink = isHttpUrl(source.url);
        const caption = `${source.source} · ${formatDate(source.published_date, 'short')}`;
        return (
          <Pressable
            key={source.id}
            role={isLink ? 'link' : undefined}
            aria-label={`${source.title}, ${caption}`}
            disabled={!isLink}
            onPress={() => openSource(source)}
            className="min-h-11 flex-row items-center gap-3 border-t border-border py-3 active:opacity-60"
          >
            <View className="flex-1 gap-0.5">
              <Text>{source.title}</Text>
              <Text variant="caption" tone="secondary">
                {caption}
              </Text>
            </View>
            {isLink && <Icon icon={ArrowUpRight} size={18} tone="secondary" />}
          </Pressable>
        );
      })}
    </View>
  );
}
