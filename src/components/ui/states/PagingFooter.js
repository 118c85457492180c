import { ActivityIndicator } from 'react-native';

import { colors } from '../../../theme';
import { ErrorCard } from './QueryView';

/** The end of a paged list: a spinner while the next page loads, a retry if it failed. */
export function PagingFooter({ query }) {
  if (query.isFetchingNextPage) {
    return <ActivityIndicator aria-label="Loading more" color={colors.textPrimary} />;
  }
  if (query.isFetchNextPageError) {
    return <ErrorCard subject="more" error={query.error} onRetry={query.fetchNextPage} />;
  }
  return null;
}
