import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListCard } from './card';

/** A placeholder in the shape that `className` gives it. */
export function Skeleton({ className }: { className: string }) {
  return <View aria-hidden className={`rounded-input bg-border ${className}`} />;
}

/** Presents its skeletons to a screen reader as one loading indicator. */
export function SkeletonGroup({ className, children }: PropsWithChildren<{ className?: string }>) {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('loading')} className={className}>
      {children}
    </View>
  );
}

export function SkeletonList({ rowCount = 3 }: { rowCount?: number }) {
  return (
    <SkeletonGroup>
      <ListCard>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} className="h-[62px] flex-row items-center gap-3">
            <Skeleton className="h-10 w-10" />
            <View className="flex-1 gap-2">
              <Skeleton className="h-3.5 w-24" />
              <Skeleton className="h-3 w-16" />
            </View>
            <Skeleton className="h-3.5 w-16" />
          </View>
        ))}
      </ListCard>
    </SkeletonGroup>
  );
}
