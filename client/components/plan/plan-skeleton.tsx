import { DAY_INDEXES } from '@sparegryde/domain/week';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '../ui/card';
import { Skeleton, SkeletonGroup } from '../ui/skeleton';

export function PlanSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      <Card className="gap-4">
        <View className="flex-row items-center justify-between">
          <View className="gap-2">
            <Skeleton className="h-7 w-24" />
            <Skeleton className="w-28" />
          </View>
          <Skeleton className="h-11 w-32 rounded-xl" />
        </View>
        <Skeleton className="h-2" />
        <Skeleton className="w-2/3" />
      </Card>
      <View className="flex-row gap-1.5">
        {DAY_INDEXES.map((day) => (
          <Skeleton key={day} className="h-[62px] flex-1 rounded-xl bg-surface" />
        ))}
      </View>
      <Skeleton className="my-1 h-5 w-32" />
      <Card className="gap-3 p-2 pb-4">
        <Skeleton className="h-40 rounded-xl" />
        <Skeleton className="mx-2 h-5 w-2/3" />
        <Skeleton className="mx-2 w-1/2" />
      </Card>
      <Card className="flex-row items-center gap-3 p-2">
        <Skeleton className="h-20 w-20 rounded-xl" />
        <View className="flex-1 gap-2">
          <Skeleton className="w-2/3" />
          <Skeleton className="h-3 w-1/2" />
        </View>
      </Card>
    </SkeletonGroup>
  );
}
