import { StyleSheet } from 'react-native';

import { Column, Text } from '../../../components/ui';
import { spacing } from '../../../theme';
import { Headline } from '../../auth/components/Headline';

/** A two-line headline above a paragraph. */
export function Introduction({ children, ...headlineProps }) {
  return (
    <Column gap="md" style={styles.introduction}>
      <Headline {...headlineProps} />
      <Text>{children}</Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  introduction: { paddingHorizontal: spacing.xs, paddingBottom: spacing.xs },
});
