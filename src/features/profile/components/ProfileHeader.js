import { Avatar, Column, Row, Skeleton, Text } from '../../../components/ui';
import { formatCount, joinDetails } from '../../../lib/text';
import { useMeQuery } from '../../auth/api';
import { useStatisticsQuery } from '../api';
import { SettingsButton } from './SettingsButton';

const AVATAR_SIZE = 68;
const MAX_LARGE_NAME_LENGTH = 20;

function formatStatistics({ bookingCount, reviewCount, followCount }) {
  if (bookingCount + reviewCount + followCount === 0) return 'Adventurer';
  return joinDetails(
    formatCount(bookingCount, 'trip'),
    formatCount(reviewCount, 'review'),
    `following\u00A0${followCount}`,
  );
}

/** The list below reports a failure to load, so this only leaves out what it lacks. */
export function ProfileHeader() {
  const user = useMeQuery().data;
  const name = user?.displayName ?? 'Profile';
  const statisticsQuery = useStatisticsQuery();
  return (
    <Row gap="md">
      {user ? (
        <Avatar name={user.displayName} url={user.avatarUrl} size={AVATAR_SIZE} tone="accent" />
      ) : (
        <Skeleton width={AVATAR_SIZE} height={AVATAR_SIZE} radius="round" />
      )}
      <Column fill gap="xxs">
        <Text
          variant={name.length > MAX_LARGE_NAME_LENGTH ? 'section' : 'title'}
          role="heading"
          numberOfLines={2}
        >
          {name}
        </Text>
        {statisticsQuery.data && (
          <Text variant="caption">{formatStatistics(statisticsQuery.data)}</Text>
        )}
        {statisticsQuery.isLoading && <Skeleton width="70%" />}
      </Column>
      <SettingsButton />
    </Row>
  );
}
