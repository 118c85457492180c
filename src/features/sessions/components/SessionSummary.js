import { StyleSheet } from 'react-native';

import { Card, Column, DateTile, Row, Text } from '../../../components/ui';
import { formatDayMonth } from '../../../lib/dates';
import { spacing } from '../../../theme';
import { isCancelled } from '../sessionState';
import { formatSessionTime } from '../sessionText';

/**
 * A card that says what a session is and when it runs.
 *
 * @param {{ title: string, session: import('../api').Session }} props
 */
export function SessionSummary({ title, session }) {
  return (
    <Card padding="md">
      <Row gap="md">
        <DateTile date={session.localStart} tone={isCancelled(session) ? 'muted' : 'accent'} />
        <Column fill gap="xxs" style={styles.text}>
          <Text variant="rowTitle">{title}</Text>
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
