import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing, tones } from '../../theme';
import { Button } from './Button';
import { Column, Row } from './Flex';
import { Icon } from './Icon';
import { Text } from './Text';

const DEFAULT_ICONS = {
  success: 'check-circle',
  warning: 'alert-triangle',
  danger: 'alert-circle',
};

/**
 * A tinted banner with a title, a message or both. The `danger` tone is announced as an alert.
 *
 * @param {{
 *   title?: string,
 *   message?: string,
 *   tone?: import('../../theme/colors').ToneName,
 *   icon?: string,
 *   meta?: string,
 *   action?: import('./Button').ButtonProps,
 *   style?: import('react-native').ViewStyle,
 * }} props
 */
export function Notice({ title, message, tone = 'accentMuted', icon, meta, action, style }) {
  const { background, foreground } = tones[tone];
  return (
    <View style={[styles.notice, { backgroundColor: colors[background] }, style]}>
      <Row accessible role={tone === 'danger' ? 'alert' : undefined} aria-live="polite" gap="md">
        <Icon name={icon ?? DEFAULT_ICONS[tone] ?? 'info'} color={foreground} />
        <Column fill gap="xxs">
          {title ? (
            <Text variant="rowTitle" color={foreground}>
              {title}
            </Text>
          ) : null}
          {message ? (
            <Text variant="caption" color={foreground === 'textPrimary' ? 'textBody' : foreground}>
              {message}
            </Text>
          ) : null}
        </Column>
        {meta ? (
          <Text variant="caption" color={foreground} maxFontSizeMultiplier={1.3}>
            {meta}
          </Text>
        ) : null}
      </Row>
      {action && <Button variant="dark" size="small" style={styles.action} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    gap: spacing.sm,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.photo,
  },
  action: { alignSelf: 'flex-end' },
});
