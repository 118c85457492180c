import { router } from 'expo-router';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Card, Column, Rating, Row, Text, useIsLargeText } from '../../../components/ui';
import { formatDuration, formatLocalDateTime } from '../../../lib/dates';
import { formatDistance } from '../../../lib/geo';
import { formatPrice } from '../../../lib/money';
import { formatCount, joinDetails } from '../../../lib/text';
import { radii, spacing } from '../../../theme';
import { hasLowCapacity } from '../../sessions/sessionState';
import { DIFFICULTY_LABELS } from '../activityTypes';
import { ActivityPhoto } from './ActivityPhoto';

const NARROW_SCREEN_WIDTH = 380;
const PHOTO_WIDTH_RATIO = 0.267;

function NextSession({ session, isNarrow }) {
  if (!session) return <Text variant="caption">No open sessions</Text>;

  // Non-breaking spaces make the count wrap as a whole.
  const places = formatCount(session.remainingCapacity, 'place').replace(' ', '\u00A0');
  return (
    <Text variant="caption">
      {`${formatLocalDateTime(session.localStart)}${isNarrow ? '\n' : ' · '}`}
      {hasLowCapacity(session) ? (
        <Text variant="caption" weight="bold" color="warning">{`${places}\u00A0left`}</Text>
      ) : (
        places
      )}
    </Text>
  );
}

function Price({ amount, currency }) {
  return (
    <Text variant="rowTitle">
      {formatPrice(amount, currency)}
      {Number(amount) > 0 && <Text variant="caption"> / person</Text>}
    </Text>
  );
}

/**
 * An activity in a list, with its next open session. It opens Activity Detail unless `onPress` is
 * given. `badge` replaces the rating.
 *
 * @param {{ activity: object, onPress?: () => void, badge?: import('react').ReactNode }} props
 */
export function ActivityCard({ activity, onPress, badge }) {
  const { width } = useWindowDimensions();
  const isLargeText = useIsLargeText();
  const { id, title, type, difficulty, distanceKm, nextSession } = activity;
  const details = joinDetails(
    distanceKm !== undefined && formatDistance(distanceKm),
    DIFFICULTY_LABELS[difficulty],
    nextSession && formatDuration(nextSession.durationMin),
  );

  return (
    <Card
      padding="sm"
      onPress={onPress ?? (() => router.push(`/activities/${id}`))}
      style={!isLargeText && styles.card}
    >
      <ActivityPhoto
        photo={activity.coverPhoto}
        type={type}
        style={[styles.photo, !isLargeText && { width: width * PHOTO_WIDTH_RATIO }]}
      />
      <Column
        fill={!isLargeText}
        justify="center"
        gap="xxs"
        style={[styles.text, isLargeText && styles.textBelow]}
      >
        <Text variant="rowTitle" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="caption">{details}</Text>
        <NextSession session={nextSession} isNarrow={width < NARROW_SCREEN_WIDTH} />
        <Row wrap justify="space-between" gap="xs" style={styles.priceRow}>
          <Price amount={activity.pricePerPerson} currency={activity.currency} />
          {badge ?? <Rating average={activity.ratingAvg} count={activity.ratingCount} />}
        </Row>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row' },
  photo: { minHeight: 104, borderRadius: radii.photo },
  text: { paddingVertical: spacing.xs, paddingRight: spacing.sm },
  textBelow: { paddingLeft: spacing.sm },
  priceRow: { marginTop: spacing.xs },
});
