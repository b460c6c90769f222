import { Card } from '@/components/card';
import { Skeleton, SkeletonList } from '@/components/skeleton';
import { radii } from '@/theme/metrics';

export function RulesSkeleton() {
  return (
    <>
      <Card>
        <Skeleton width="55%" height={12} />
        <Skeleton width="85%" height={28} />
        <Skeleton height={102} radius={radii.md} />
      </Card>
      <SkeletonList />
    </>
  );
}
