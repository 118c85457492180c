import { StyleSheet } from 'react-native';

import { Card, Column, ProgressBar, Row, Stars, Text } from '../../../components/ui';
import { formatCount, formatRating } from '../../../lib/text';

function DistributionRow({ stars, count, totalCount }) {
  const label = `${formatCount(stars, 'star')}: ${formatCount(count, 'review')}`;
  return (
    <Row accessible role="img" aria-label={label}>
      <Text variant="small" color="textSecondary" maxFontSizeMultiplier={1.3} style={styles.stars}>
        {stars}
      </Text>
      <ProgressBar value={count} max={totalCount} style={styles.bar} />
    </Row>
  );
}

/**
 * The average rating beside the share of each star count.
 *
 * @param {{ summary: import('../../../api/schema').components['schemas']['RatingSummary'] }} props
 */
export function ReviewSummary({ summary }) {
  const { ratingAvg, ratingCount, distribution } = summary;
  return (
    <Card>
      <Row gap="xl">
        <Column align="center" gap="xxs">
          <Text variant="display">{formatRating(ratingAvg, ratingCount)}</Text>
          <Stars value={ratingAvg} />
          <Text variant="caption" maxFontSizeMultiplier={1.4}>
            {formatCount(ratingCount, 'review')}
          </Text>
        </Column>
        <Column fill gap="xxs">
          {distribution.map(({ stars, count }) => (
            <DistributionRow key={stars} stars={stars} count={count} totalCount={ratingCount} />
          ))}
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  stars: { fontVariant: ['tabular-nums'] },
  bar: { flex: 1 },
});
