import { Column, QueryView, Row, Skeleton, StackScreen } from '../../../components/ui';
import { sizes } from '../../../theme';

function FieldSkeleton({ height = sizes.input, fill }) {
  return (
    <Column gap="sm" fill={fill}>
      <Skeleton width={96} height={12} />
      <Skeleton height={height} radius="input" />
    </Column>
  );
}

const SKELETON = (
  <Column gap="lg">
    <FieldSkeleton height={104} />
    <FieldSkeleton />
    <FieldSkeleton />
    <Row gap="md">
      <FieldSkeleton fill />
      <FieldSkeleton fill />
    </Row>
    <FieldSkeleton height={168} />
  </Column>
);

/**
 * Stands in for ActivityForm while `query` has no content, with its loading and error states.
 *
 * @param {{ title: string, subject: string, query: import('@tanstack/react-query').UseQueryResult }} props
 */
export function FormLoadingScreen({ title, subject, query }) {
  return (
    <StackScreen title={title}>
      <QueryView query={query} subject={subject} skeleton={SKELETON} />
    </StackScreen>
  );
}
