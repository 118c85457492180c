import { StyleSheet } from 'react-native';

import { Chip, Column, ExpandableText, Row, Text } from '../../../components/ui';
import { formatDuration } from '../../../lib/dates';
import { formatRating, joinDetails } from '../../../lib/text';
import { spacing } from '../../../theme';
import { ACTIVITY_TYPES, DIFFICULTY_LABELS } from '../activityTypes';

/**
 * An activity's title, key facts and description. `durationMin` is that of the selected session.
 *
 * @param {{ activity: import('../api').Activity, durationMin?: number }} props
 */
export function ActivitySummary({ activity, durationMin }) {
  const { ratingAvg, ratingCount } = activity;
  const rating = formatRating(ratingAvg, ratingCount);
  return (
    <>
      <Column gap="xxs" style={styles.inset}>
        <Text variant="label">
          {joinDetails(ACTIVITY_TYPES[activity.type].label, activity.placeName)}
        </Text>
        <Text variant="title" role="heading">
          {activity.title}
        </Text>
      </Column>
      <Row wrap>
        <Chip
          icon="material:star"
          label={ratingCount > 0 ? `${rating} (${ratingCount})` : rating}
        />
        <Chip icon="bar-chart" label={DIFFICULTY_LABELS[activity.difficulty]} />
        {durationMin && <Chip icon="clock" label={formatDuration(durationMin)} />}
      </Row>
      {activity.description ? (
        <ExpandableText text={activity.description} style={styles.inset} />
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: spacing.xs },
});
