import { StyleSheet } from 'react-native';

import { Card, Column, DateTile, Row, Text } from '../../../components/ui';
import { formatDayMonth } from '../../../lib/dates';
import { spacing } from '../../../theme';
import { isCancelled } from '../sessionState';
import { formatSessionTime } from '../sessionText';

/**
 * A card that says what a session is and when it runs.
 *
 * @param {{ session: import('../api').Session }} props
 */
export function SessionSummary({ session }) {
  return (
    <Card padding="md">
      <Row gap="md">
        <DateTile date={session.localStart} tone={isCancelled(session) ? 'muted' : 'accent'} />
        <Column fill gap="xxs" style={styles.text}>
          <Text variant="rowTitle">{session.activityTitle}</Text>
          <Text variant="caption">
            {`${formatDayMonth(session.localStart)}, ${formatSessionTime(session)}`}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  text: { paddingRight: spacing.xs },
});
