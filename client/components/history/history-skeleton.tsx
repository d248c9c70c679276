import times from 'lodash/times';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '../ui/card';
import { Skeleton, SkeletonGroup } from '../ui/skeleton';

const CARD_COUNT = 3;

export function HistorySkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      {times(CARD_COUNT, (cardIndex) => (
        <Card key={cardIndex} className="p-0">
          <Skeleton className="h-24 rounded-none" />
          <View className="gap-2 p-4">
            <Skeleton className="w-1/2" />
            <Skeleton className="h-3" />
            <Skeleton className="w-2/5" />
          </View>
        </Card>
      ))}
    </SkeletonGroup>
  );
}
