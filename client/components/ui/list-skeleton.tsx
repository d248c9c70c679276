import times from 'lodash/times';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { MenuGroup } from './menu-group';
import { ROW_CLASSES } from './row-content';
import { Skeleton, SkeletonGroup } from './skeleton';

export function ListSkeleton({ rowCount = 5 }: { rowCount?: number }): ReactElement {
  return (
    <SkeletonGroup>
      <MenuGroup>
        {times(rowCount, (rowIndex) => (
          <View key={rowIndex} className={ROW_CLASSES}>
            <Skeleton className="h-12 w-12 rounded-xl" />
            <View className="flex-1 gap-2">
              <Skeleton className="w-3/4" />
              <Skeleton className="h-3 w-1/2" />
            </View>
          </View>
        ))}
      </MenuGroup>
    </SkeletonGroup>
  );
}
