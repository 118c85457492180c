import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { spacing } from '../../../theme';
import { Column, Row } from '../Flex';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { useIsNarrowScreen } from '../useScreenSize';

/** Goes back, or to the home tab when a deep link opened the screen. */
export function navigateBack() {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** The round back button. */
export function BackButton(props) {
  return <IconButton icon="chevron-left" label="Back" onPress={navigateBack} {...props} />;
}

/** The heading of a tab. `subtitle` is the light second line. Actions wrap when they do not fit. */
export function TabHeader({ eyebrow, title, subtitle, actions }) {
  return (
    <Row wrap justify="space-between">
      <Column style={styles.tabTitles}>
        {eyebrow ? <Text variant="label">{eyebrow}</Text> : null}
        <Text variant="title" role="heading" numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="title" weight="light">
            {subtitle}
          </Text>
        ) : null}
      </Column>
      {actions && <Row>{actions}</Row>}
    </Row>
  );
}

/** The pinned bar of a stack screen. */
export function StackHeader({ title = '', actions, showBack = true }) {
  const variant = useIsNarrowScreen() ? 'section' : 'title';
  return (
    <Row gap="md" style={styles.stackHeader}>
      {showBack && <BackButton />}
      <Column fill>
        {title ? (
          <Text variant={variant} role="heading" numberOfLines={2}>
            {title}
          </Text>
        ) : null}
      </Column>
      {actions && <Row>{actions}</Row>}
    </Row>
  );
}

const styles = StyleSheet.create({
  tabTitles: { flexShrink: 1, paddingLeft: spacing.xs },
  stackHeader: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
});
