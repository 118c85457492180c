import { StyleSheet, View } from 'react-native';

import { ErrorCard } from '../../../components/ui';
import { spacing } from '../../../theme';

/** Without its own results the map shows the list's, which lack the pages not yet loaded. */
export function MissingPinsNotice({ listQuery, pinsQuery }) {
  if (!pinsQuery.isLoadingError || !listQuery.hasNextPage) return null;
  return (
    <View style={styles.notice}>
      <ErrorCard subject="every pin" error={pinsQuery.error} onRetry={pinsQuery.refetch} />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { paddingBottom: spacing.md },
});
