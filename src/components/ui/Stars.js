import { StyleSheet } from 'react-native';

import { formatCount, formatRating } from '../../lib/text';
import { sizes } from '../../theme';
import { Row } from './Flex';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const STAR_VALUES = [1, 2, 3, 4, 5];

function Star({ isFilled, size }) {
  return isFilled ? (
    <Icon name="material:star" size={size} />
  ) : (
    <Icon name="material:star-outline" size={size} color="inputBorder" />
  );
}

/**
 * Five stars, filled up to `value` rounded to a whole star.
 *
 * @param {{ value: number, size?: number }} props
 */
export function Stars({ value, size = 16 }) {
  const filledCount = Math.round(value);
  return (
    <Row accessible role="img" aria-label={`${filledCount} of 5 stars`} style={styles.stars}>
      {STAR_VALUES.map((star) => (
        <Star key={star} isFilled={star <= filledCount} size={size} />
      ))}
    </Row>
  );
}

/**
 * Picks 1 to 5 stars. Each is a radio named "1 star" … "5 stars".
 *
 * @param {{ value?: number, onChange: (stars: number) => void }} props
 */
export function StarsInput({ value = 0, onChange }) {
  return (
    <Row role="radiogroup" aria-label="Rating" gap="xs" justify="center">
      {STAR_VALUES.map((star) => (
        <Touchable
          key={star}
          role="radio"
          aria-label={formatCount(star, 'star')}
          aria-checked={star === value}
          onPress={() => onChange(star)}
        >
          <Star isFilled={star <= value} size={sizes.touchTarget} />
        </Touchable>
      ))}
    </Row>
  );
}

/**
 * A star with the average ("4.9"), or "New" when `count` is 0.
 *
 * @param {{ average: number | null, count: number, showCount?: boolean }} props
 */
export function Rating({ average, count, showCount = false }) {
  const averageText = formatRating(average, count);
  const label = count > 0 ? `Rated ${averageText}, ${formatCount(count, 'review')}` : 'New';
  return (
    <Row accessible role="img" aria-label={label} gap="xxs">
      <Star isFilled size={15} />
      <Text variant="caption" weight="bold" color="textPrimary">
        {averageText}
      </Text>
      {showCount && count > 0 && <Text variant="caption">{` (${count})`}</Text>}
    </Row>
  );
}

const styles = StyleSheet.create({
  stars: { gap: 0 },
});
