import { StyleSheet } from 'react-native';

import { radii, spacing } from '../../../theme';
import { RidgeScene } from '../artwork/RidgeScene';
import { Button } from '../Button';
import { Card } from '../Card';
import { Column, Row } from '../Flex';
import { IconCircle } from '../IconCircle';
import { Text } from '../Text';
import { useIsShortScreen } from '../useScreenSize';

/**
 * Says that there is nothing to show, and what to do next. The first action is the accent one.
 * `hasScene` draws a landscape behind the icon, for a card that is alone on its screen.
 *
 * @param {{
 *   icon: string,
 *   iconTone?: import('../../../theme/colors').ToneName,
 *   hasScene?: boolean,
 *   title: string,
 *   message?: string,
 *   actions?: import('../Button').ButtonProps[],
 *   children?: import('react').ReactNode,
 * }} props
 */
export function EmptyCard({ icon, iconTone, hasScene, title, message, actions = [], children }) {
  const showsScene = !useIsShortScreen() && hasScene;
  return (
    <Card padding="sm" gap="xs">
      {showsScene && <RidgeScene isBanner icon={icon} iconSize={60} style={styles.scene} />}
      <Column gap="md" align="center" style={styles.content}>
        {!showsScene && <IconCircle icon={icon} tone={iconTone} size={60} />}
        <Column gap="xs" style={styles.text}>
          <Text variant={showsScene ? 'section' : 'rowTitle'} align="center">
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
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { paddingVertical: spacing.md, paddingHorizontal: spacing.sm },
  scene: { height: 190, borderRadius: radii.photo },
  text: { maxWidth: 320 },
});
