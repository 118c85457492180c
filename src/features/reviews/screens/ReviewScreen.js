import { useLocalSearchParams } from 'expo-router';

import {
  EmptyCard,
  hasQueryContent,
  navigateBack,
  QueryView,
  RowsSkeleton,
  Skeleton,
  StackScreen,
} from '../../../components/ui';
import { useBookingQuery } from '../../bookings/api';
import { ReviewForm } from '../components/ReviewForm';

const SKELETON = (
  <>
    <RowsSkeleton count={1} />
    <Skeleton height={140} />
    <Skeleton height={120} />
  </>
);

export function ReviewScreen() {
  const query = useBookingQuery(useLocalSearchParams().id);
  if (hasQueryContent(query) && query.data.status === 'completed') {
    return <ReviewForm booking={query.data} />;
  }
  return (
    <StackScreen title="Review" query={query}>
      <QueryView isPage query={query} subject="this trip" skeleton={SKELETON}>
        {() => (
          <EmptyCard
            hasScene
            icon="star"
            title="Nothing to review yet"
            message="You can review a trip once you've been on it."
            actions={[{ label: 'Go back', onPress: navigateBack }]}
          />
        )}
      </QueryView>
    </StackScreen>
  );
}
