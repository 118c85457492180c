import { EmptyCard } from '../../../components/ui';

export function NoReviewsCard() {
  return (
    <EmptyCard
      icon="star"
      title="No reviews yet"
      message="Guests can write one after their trip."
    />
  );
}
