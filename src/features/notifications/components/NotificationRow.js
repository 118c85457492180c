import { format, isToday } from 'date-fns';
import { StyleSheet, View } from 'react-native';

import {
  Column,
  GroupLabel,
  IconCircle,
  Row,
  RowGroupItem,
  Text,
  Touchable,
} from '../../../components/ui';
import { formatAge, formatLocalTime } from '../../../lib/dates';
import { colors, radii, spacing } from '../../../theme';
import { getKindAppearance } from '../kinds';

function formatArrival(createdAt) {
  const date = new Date(createdAt);
  return isToday(date) ? formatAge(date) : formatLocalTime(format(date, 'HH:mm'));
}

/** One row of `groupByDay`, under its day's heading if it has one. */
export function NotificationRow({ notification, heading, isLastOfDay, onPress }) {
  const { kind, title, body, read, createdAt } = notification;
  const { icon, tone } = getKindAppearance(kind);
  const arrival = formatArrival(createdAt);

  return (
    <View style={isLastOfDay && styles.lastOfDay}>
      {heading && <GroupLabel title={heading} style={styles.heading} />}
      <RowGroupItem
        isFirst={Boolean(heading)}
        isLast={isLastOfDay}
        tone={read ? 'surface' : 'accentFaint'}
      >
        <Touchable
          aria-label={`${read ? '' : 'Unread. '}${title}. ${body}. ${arrival}`}
          onPress={() => onPress(notification)}
          style={styles.row}
        >
          <IconCircle icon={icon} tone={read ? 'muted' : tone} />
          <Column fill gap="xxs">
            <Row align="flex-start">
              <Text variant="rowTitle" numberOfLines={3} style={styles.title}>
                {title}
              </Text>
              <Row gap="xs">
                <Text variant="caption" maxFontSizeMultiplier={1.3}>
                  {arrival}
                </Text>
                {!read && <View style={styles.unreadDot} />}
              </Row>
            </Row>
            <Text variant="caption">{body}</Text>
          </Column>
        </Touchable>
      </RowGroupItem>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { paddingBottom: spacing.md },
  lastOfDay: { paddingBottom: spacing.md },
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingVertical: 14,
    paddingHorizontal: spacing.lg,
  },
  title: { flex: 1 },
  unreadDot: { width: 8, height: 8, borderRadius: radii.round, backgroundColor: colors.accentText },
});
