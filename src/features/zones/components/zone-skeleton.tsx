import { View } from 'react-native';

import { Card } from '@/components/card';
import { Skeleton } from '@/components/skeleton';
import { TileGrid } from '@/components/tile-grid';
import { radii } from '@/theme/metrics';

/** The shape of the map, name, deadline, timeline and attribute tiles. */
export function ZoneSkeleton() {
  return (
    <View accessible role="progressbar" aria-label="Loading">
      <Card>
        <Skeleton height={140} radius={radii.md} />
        <Skeleton width="60%" height={20} />
        <Skeleton width="40%" height={12} />
        <Skeleton width="80%" height={36} />
        <Skeleton height={12} />
        <TileGrid>
          {[0, 1, 2, 3].map((index) => (
            <Skeleton key={index} height={80} radius={radii.md} />
          ))}
        </TileGrid>
      </Card>
    </View>
  );
}
