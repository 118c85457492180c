import { useLocalSearchParams } from 'expo-router';

import { hasQueryContent, QueryView, StackScreen } from '../../../components/ui';
import { useReviewQuery } from '../api';
import { ReplyForm } from '../components/ReplyForm';
import { ReviewSkeleton } from '../components/ReviewSkeleton';

export function ReplyScreen() {
  const query = useReviewQuery(useLocalSearchParams().id);
  if (hasQueryContent(query)) return <ReplyForm review={query.data} />;
  return (
    <StackScreen title="Reply" query={query}>
      <QueryView
        isPage
        query={query}
        subject="this review"
        skeleton={<ReviewSkeleton count={1} />}
      />
    </StackScreen>
  );
}
