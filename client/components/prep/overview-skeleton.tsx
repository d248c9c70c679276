import times from 'lodash/times';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '../ui/card';
import { Skeleton, SkeletonGroup } from '../ui/skeleton';

const DISH_ROW_COUNT = 4;

export function OverviewSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      <Card className="gap-3">
        <Skeleton className="h-9 w-1/2" />
        <Skeleton className="w-1/3" />
        <Skeleton className="mt-3 h-2.5 w-3/5" />
        <Skeleton className="mt-3 h-2.5" />
      </Card>
      <Card className="gap-6">
        {times(DISH_ROW_COUNT, (index) => (
          <View key={index} className="flex-row items-center gap-3">
            <Skeleton className="h-12 w-12 rounded-xl" />
            <View className="flex-1 gap-2">
              <Skeleton className="w-3/4" />
              <Skeleton className="h-3 w-2/5" />
            </View>
          </View>
        ))}
      </Card>
    </SkeletonGroup>
  );
}
