import { StyleSheet, View } from 'react-native';

import { Row } from '../../../components/ui';
import { colors, radii } from '../../../theme';

export function PageDots({ pageCount, pageIndex }) {
  return (
    <Row accessible role="img" aria-label={`Page ${pageIndex + 1} of ${pageCount}`}>
      {Array.from({ length: pageCount }, (_, index) => (
        <View key={index} style={[styles.dot, index === pageIndex && styles.currentDot]} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  dot: { width: 8, height: 8, borderRadius: radii.round, backgroundColor: colors.handle },
  currentDot: { width: 26, backgroundColor: colors.surfaceInverse },
});
