import { StyleSheet } from 'react-native';

import { Row, Text } from '../../../components/ui';
import { formatCount } from '../../../lib/text';
import { spacing } from '../../../theme';

function countResults({ listQuery, pinsQuery }) {
  // The pins hold every match; the list does only once its last page has loaded.
  const completeResults = pinsQuery.data ?? (listQuery.hasNextPage ? undefined : listQuery.data);
  return completeResults?.items.length;
}

/** "14 activities · Nearest first", above the list. */
export function ResultHeading({ search, queries }) {
  const count = countResults(queries);
  const fallbackTitle = search.center ? 'Activities' : 'Explore';
  return (
    <Row justify="space-between" style={styles.heading}>
      <Text variant="section" role="heading" aria-live="polite" maxFontSizeMultiplier={1.3}>
        {count ? formatCount(count, 'activity', 'activities') : fallbackTitle}
      </Text>
      {count > 1 && (
        <Text variant="caption" maxFontSizeMultiplier={1.3}>
          Nearest first
        </Text>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: spacing.gutter + spacing.xs, paddingBottom: spacing.md },
});
