import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { Column, Row } from './Flex';
import { Icon } from './Icon';
import { IconCircle } from './IconCircle';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useIsLargeText } from './useScreenSize';

/**
 * A row for a RowGroup. With `onPress` it is a button and ends in a chevron, unless `trailing` or
 * `meta` takes that position. `trailing` is part of the pressable area; a control of its own (a
 * Button, a Switch) goes in `action`. `children` render under the subtitle. At large text sizes
 * the icon is left out, and `meta`, `trailing` and `action` move below the text.
 *
 * @param {import('react-native').PressableProps & {
 *   title: string,
 *   subtitle?: import('react').ReactNode,
 *   icon?: string,
 *   iconTone?: import('../../theme/colors').ToneName,
 *   leading?: import('react').ReactNode,
 *   meta?: string,
 *   trailing?: import('react').ReactNode,
 *   action?: import('react').ReactNode,
 *   titleColor?: import('../../theme/colors').ColorName,
 *   titleLines?: number,
 *   showChevron?: boolean,
 * }} props
 */
export function ListItem({
  title,
  subtitle,
  icon,
  iconTone,
  leading,
  meta,
  trailing,
  action,
  titleColor,
  titleLines = 2,
  showChevron = !trailing && !meta && !action,
  children,
  style,
  ...props
}) {
  const Container = props.onPress ? Touchable : View;
  const isLargeText = useIsLargeText();
  const hasActionBeside = action && !isLargeText;
  const accessories = Boolean(meta || trailing) && (
    <Row gap="md">
      {meta ? <Text variant="caption">{meta}</Text> : null}
      {trailing}
    </Row>
  );
  return (
    <View style={!isLargeText && styles.row}>
      <Container
        style={[
          styles.content,
          hasActionBeside && styles.contentBeforeAction,
          !isLargeText && styles.fill,
          style,
        ]}
        {...props}
      >
        {icon ? !isLargeText && <IconCircle icon={icon} tone={iconTone} /> : leading}
        <Column fill gap="xxs">
          <Text
            variant="rowTitle"
            color={titleColor}
            numberOfLines={isLargeText ? undefined : titleLines}
          >
            {title}
          </Text>
          {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
          {children}
          {isLargeText && accessories}
        </Column>
        {!isLargeText && accessories}
        {props.onPress && showChevron && <Icon name="chevron-right" />}
      </Container>
      {action && <View style={isLargeText ? styles.actionBelow : styles.action}>{action}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 60,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  contentBeforeAction: { paddingRight: spacing.sm },
  action: { maxWidth: '50%', paddingRight: spacing.lg, paddingVertical: spacing.sm },
  actionBelow: {
    alignItems: 'flex-start',
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
});
