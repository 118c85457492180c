import { StyleSheet } from 'react-native';

import { useIsOnline } from '../../../api/useIsOnline';
import { Icon, Text, Touchable } from '../../../components/ui';
import { colors, radii, spacing } from '../../../theme';

/** @param {{ label: string, onPress: () => void }} props */
export function AddPhotoTile({ label, onPress }) {
  const isOnline = useIsOnline();
  return (
    <Touchable disabled={!isOnline} aria-label={label} onPress={onPress} style={styles.tile}>
      <Icon name={isOnline ? 'plus' : 'wifi-off'} color={isOnline ? undefined : 'textSecondary'} />
      <Text variant="caption" align="center" maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.inputBorder,
    borderRadius: radii.thumbnail,
  },
});
