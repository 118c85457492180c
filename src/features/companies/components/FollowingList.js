import { router } from 'expo-router';

import { EmptyCard, ListScreen, RowGroupItem } from '../../../components/ui';
import { useFollowsQuery } from '../api';
import { CompanyRow } from './CompanyRow';

/**
 * The Following section of Profile, as a whole tab screen under `header`.
 *
 * @param {{ header: import('react').ReactNode }} props
 */
export function FollowingList({ header }) {
  const query = useFollowsQuery();
  return (
    <ListScreen
      isTab
      isGrouped
      header={header}
      query={query}
      subject="the organizers you follow"
      renderItem={({ item, index }) => (
        <RowGroupItem isFirst={index === 0} isLast={index === query.data.items.length - 1}>
          <CompanyRow company={item} />
        </RowGroupItem>
      )}
      empty={
        <EmptyCard
          hasScene
          icon="flag"
          title="You're not following anyone yet"
          message="Follow an organizer to hear about their new activities."
          actions={[{ label: 'Explore activities', onPress: () => router.navigate('/explore') }]}
        />
      }
    />
  );
}
