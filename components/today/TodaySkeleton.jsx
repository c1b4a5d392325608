import { Card, Skeleton, SkeletonList } from '../ui';

export function TodaySkeleton() {
  return (
    <>
      <Card variant="summary" aria-hidden>
        <Skeleton width="30%" height={12} />
        <Skeleton />
        <Skeleton />
        <Skeleton width="60%" />
      </Card>
      <SkeletonList />
    </>
  );
}
