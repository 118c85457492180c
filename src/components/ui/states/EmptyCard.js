import { StyleSheet } from 'react-native';

import { spacing } from '../../../theme';
import { Button } from '../Button';
import { Card } from '../Card';
import { Column, Row } from '../Flex';
import { IconCircle } from '../IconCircle';
import { Text } from '../Text';

/**
 * Says that there is nothing to show, and what to do next. The first action is the accent one.
 *
 * @param {{
 *   icon: string,
 *   iconTone?: import('../../../theme/colors').ToneName,
 *   title: string,
 *   message?: string,
 *   actions?: import('../Button').ButtonProps[],
 *   children?: import('react').ReactNode,
 * }} props
 */
export function EmptyCard({ icon, iconTone, title, message, actions = [], children }) {
  return (
    <Card style={styles.card}>
      <IconCircle icon={icon} tone={iconTone} size={60} />
      <Column gap="xs" style={styles.text}>
        <Text variant="rowTitle" align="center">
          {title}
        </Text>
        {message ? (
          <Text variant="caption" align="center">
            {message}
          </Text>
        ) : null}
      </Column>
      {actions.length > 0 && (
        <Row wrap justify="center">
          {actions.map((action, index) => (
            <Button
              key={action.label}
              size="small"
              variant={index === 0 ? 'accent' : 'muted'}
              {...action}
            />
          ))}
        </Row>
      )}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', paddingVertical: spacing.xl },
  text: { maxWidth: 270 },
});
