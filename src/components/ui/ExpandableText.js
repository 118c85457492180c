import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { countCodePoints } from '../../lib/text';
import { sizes, spacing } from '../../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

const COLLAPSED_LINE_COUNT = 3;
const MAX_UNCOLLAPSED_LENGTH = 180;

/**
 * Body text that starts at three lines, with More and Less, when it is long.
 *
 * @param {{ text: string, style?: import('react-native').ViewStyle }} props
 */
export function ExpandableText({ text, style }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const isLong = countCodePoints(text) > MAX_UNCOLLAPSED_LENGTH;
  return (
    <View style={style}>
      <Text numberOfLines={isLong && !isExpanded ? COLLAPSED_LINE_COUNT : undefined}>{text}</Text>
      {isLong && (
        <Touchable
          repeatable
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.toggle}
        >
          <Text weight="bold" color="textPrimary">
            {isExpanded ? 'Less' : 'More'}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toggle: { justifyContent: 'center', minHeight: sizes.touchTarget, marginVertical: -spacing.sm },
});
