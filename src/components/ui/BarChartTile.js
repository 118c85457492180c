import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../theme';
import { Badge } from './Badge';
import { Card } from './Card';
import { Column, Row } from './Flex';
import { Text } from './Text';
import { Touchable } from './Touchable';

const MIN_BAR_HEIGHT = 4;
const MAX_BAR_HEIGHT = 56;

/**
 * @typedef {{
 *   key: string,
 *   label: string,
 *   value: number,
 *   description: string,
 *   isHighlighted?: boolean,
 * }} Bar `description` is announced by screen readers, e.g. "Monday, 4 places".
 */

function BarColumn({ bar, maxValue, onPress }) {
  const Container = onPress ? Touchable : View;
  const interaction = onPress ? { onPress: () => onPress(bar) } : { accessible: true, role: 'img' };
  const height = Math.max(MIN_BAR_HEIGHT, (bar.value / maxValue) * MAX_BAR_HEIGHT);
  return (
    <Container aria-label={bar.description} style={styles.column} {...interaction}>
      <View style={styles.barArea}>
        <View style={[styles.bar, { height }, bar.isHighlighted && styles.highlightedBar]} />
      </View>
      <Text
        variant="small"
        weight={bar.isHighlighted ? 'bold' : 'medium'}
        color={bar.isHighlighted ? 'textInverse' : 'textInverseSecondary'}
        align="center"
        maxFontSizeMultiplier={1.2}
        style={styles.barLabel}
      >
        {bar.label}
      </Text>
    </Container>
  );
}

/**
 * The dark tile with a label, an optional figure ("31" + "of 42") and a bar chart.
 *
 * @param {{
 *   label: string,
 *   figure?: string | number,
 *   figureSuffix?: string,
 *   badge?: string,
 *   bars: Bar[],
 *   onPressBar?: (bar: Bar) => void,
 * }} props
 */
export function BarChartTile({ label, figure, figureSuffix, badge, bars, onPressBar }) {
  const maxValue = Math.max(1, ...bars.map((bar) => bar.value));
  return (
    <Card tone="dark" gap="sm">
      <Row>
        <Column fill gap="xxs">
          <Text variant="label" color="accent">
            {label}
          </Text>
          {figure !== undefined && (
            <Text variant="title" color="textInverse">
              {figure}
              {figureSuffix && (
                <Text variant="rowTitle" weight="medium" color="textInverseSecondary">
                  {` ${figureSuffix}`}
                </Text>
              )}
            </Text>
          )}
        </Column>
        {badge && <Badge label={badge} tone="accent" />}
      </Row>
      <Row align="flex-start">
        {bars.map((bar) => (
          <BarColumn key={bar.key} bar={bar} maxValue={maxValue} onPress={onPressBar} />
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, gap: 6 },
  barArea: { height: MAX_BAR_HEIGHT, justifyContent: 'flex-end' },
  bar: { borderRadius: spacing.sm, backgroundColor: colors.surfaceInverseMuted },
  highlightedBar: { backgroundColor: colors.accent },
  barLabel: { fontSize: 11 },
});
