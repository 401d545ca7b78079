import { View } from 'react-native';

import { ListCard, Skeleton, SkeletonGroup } from '~/ui';

const ROW_COUNT = 4;

export function BriefListSkeleton() {
  return (
    <SkeletonGroup className="gap-4 pt-1">
      <Skeleton className="mx-1 h-3.5 w-52" />
      <Skeleton className="mx-1 h-3.5 w-20" />
      <ListCard>
        {Array.from({ length: ROW_COUNT }, (_, index) => (
          <View key={index} className="flex-row gap-3 py-4">
            <Skeleton className="h-10 w-10" />
            <View className="flex-1 gap-2">
              <Skeleton className="h-3 w-20" />
              <Skeleton className="h-3.5 w-full" />
              <Skeleton className="h-3 w-32" />
            </View>
          </View>
        ))}
      </ListCard>
    </SkeletonGroup>
  );
}
