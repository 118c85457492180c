import { StyleSheet } from 'react-native';

import { sizes, spacing } from '../../theme';
import { Row } from './Flex';
import { Text } from './Text';
import { Touchable } from './Touchable';

/**
 * The heading of a section ("Upcoming sessions"), with a note or a link at its end.
 *
 * @param {{ title: string, meta?: string, action?: { label: string, onPress: () => void } }} props
 */
export function Heading({ title, meta, action }) {
  return (
    <Row wrap style={styles.heading}>
      <Text variant="section" role="heading" aria-level={2} style={styles.title}>
        {title}
      </Text>
      {meta ? <Text variant="caption">{meta}</Text> : null}
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <Text variant="control" color="accentText">
            {action.label}
          </Text>
        </Touchable>
      )}
    </Row>
  );
}

/**
 * The uppercase label above a group of rows ("TODAY"), with an optional note at its end.
 *
 * @param {{ title: string, meta?: string, style?: import('react-native').ViewStyle }} props
 */
export function GroupLabel({ title, meta, style }) {
  return (
    <Row wrap style={[styles.groupLabel, style]}>
      <Text variant="label" role="heading" aria-level={2} style={styles.title}>
        {title}
      </Text>
      {meta ? <Text variant="caption">{meta}</Text> : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: spacing.md, paddingHorizontal: spacing.xs },
  groupLabel: { paddingTop: spacing.sm, paddingHorizontal: spacing.xs },
  title: { flexGrow: 1, flexShrink: 1 },
  action: {
    alignItems: 'flex-end',
    justifyContent: 'center',
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    marginVertical: -spacing.sm,
  },
});
