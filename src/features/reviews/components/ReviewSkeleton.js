import { Card, Column, Row, Skeleton } from '../../../components/ui';

/** The shape of `count` ReviewCards. */
export function ReviewSkeleton({ count = 2 }) {
  return Array.from({ length: count }, (_, index) => (
    <Card key={index}>
      <Row gap="md">
        <Skeleton width={40} height={40} />
        <Skeleton width="45%" />
      </Row>
      <Column gap="sm">
        <Skeleton />
        <Skeleton width="70%" />
      </Column>
    </Card>
  ));
}
