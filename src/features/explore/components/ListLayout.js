import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Column, Notice } from '../../../components/ui';
import { spacing } from '../../../theme';
import { ResultHeading } from './ResultHeading';
import { ResultList } from './ResultList';

/** Explore in a build without a Mapbox token: the same search, as a list only. */
export function ListLayout({ search, queries, controls, prompt }) {
  const insets = useSafeAreaInsets();
  const notice = (
    <Notice
      tone="muted"
      icon="map"
      message="The map isn't available right now. You can still search and book from the list."
      style={styles.notice}
    />
  );
  return (
    <Column fill gap="xs" style={{ paddingTop: insets.top }}>
      {controls}
      <ResultHeading search={search} queries={queries} />
      <ResultList search={search} queries={queries} prompt={prompt} header={notice} />
    </Column>
  );
}

const styles = StyleSheet.create({
  notice: { marginBottom: spacing.md },
});
