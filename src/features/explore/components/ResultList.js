import { FlashList } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';

import {
  CardSeparator,
  CardSkeleton,
  PagingFooter,
  QueryView,
  useRefreshControl,
  useTabBarInsets,
} from '../../../components/ui';
import { spacing } from '../../../theme';
import { ActivityCard } from '../../activities/components/ActivityCard';
import { NoResults } from './NoResults';

const VIEWABILITY = { itemVisiblePercentThreshold: 50, minimumViewTime: 100 };
const MAINTAIN_POSITION = { disabled: true };

const getActivityId = (activity) => activity.id;
const renderActivity = ({ item }) => <ActivityCard activity={item} />;

/**
 * The activities of a search, nearest first, or `prompt` while the search has no centre.
 *
 * @param {{
 *   search: import('../searchStore').Search,
 *   queries: ReturnType<typeof import('../api').useSearchQueries>,
 *   prompt: import('react').ReactNode,
 *   header?: import('react').ReactElement,
 *   hiddenHeight?: number,
 *   onTopIndexChange?: (index: number) => void,
 * }} props `hiddenHeight` is how far the list extends below the screen.
 */
export function ResultList({
  search,
  queries,
  prompt,
  header,
  hiddenHeight = 0,
  onTopIndexChange,
}) {
  const { listQuery, refetch } = queries;
  const { clearance } = useTabBarInsets();
  const refreshControl = useRefreshControl(search.center ? refetch : undefined);
  const listRef = useRef(null);
  useEffect(() => {
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }, [search]);

  const results = (
    <QueryView
      query={{ ...listQuery, refetch }}
      subject="activities"
      skeleton={<CardSkeleton count={3} />}
    >
      {() => <NoResults search={search} />}
    </QueryView>
  );

  return (
    <FlashList
      ref={listRef}
      testID="explore-results"
      data={listQuery.data?.items ?? []}
      keyExtractor={getActivityId}
      renderItem={renderActivity}
      onEndReached={listQuery.loadMore}
      refreshControl={refreshControl}
      maintainVisibleContentPosition={MAINTAIN_POSITION}
      viewabilityConfig={VIEWABILITY}
      onViewableItemsChanged={({ viewableItems }) =>
        onTopIndexChange?.(viewableItems[0]?.index ?? 0)
      }
      ItemSeparatorComponent={CardSeparator}
      ListHeaderComponent={header}
      ListEmptyComponent={search.center ? results : prompt}
      ListFooterComponent={<PagingFooter query={listQuery} />}
      ListFooterComponentStyle={styles.footer}
      contentContainerStyle={{
        paddingHorizontal: spacing.gutter,
        paddingBottom: clearance + hiddenHeight,
      }}
    />
  );
}

const styles = StyleSheet.create({
  footer: { paddingTop: spacing.md },
});
