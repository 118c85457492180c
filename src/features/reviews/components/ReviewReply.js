import { StyleSheet } from 'react-native';

import { Card, Icon, Row, Text } from '../../../components/ui';
import { radii } from '../../../theme';

/**
 * The company's reply, inside the card of a review that has one.
 *
 * @param {{ review: import('./ReviewCard').Review, maxLines?: number }} props
 */
export function ReviewReply({ review: { companyName, reply }, maxLines }) {
  return (
    <Card tone="page" padding="md" gap="xs" style={styles.reply}>
      <Row>
        <Icon name="corner-down-right" size={16} color="accentText" />
        <Text
          variant="caption"
          weight="bold"
          color="textPrimary"
          numberOfLines={2}
          style={styles.name}
        >
          Reply from {companyName}
        </Text>
      </Row>
      <Text numberOfLines={maxLines}>{reply}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  reply: { borderRadius: radii.input },
  name: { flex: 1 },
});
