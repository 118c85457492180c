import { StyleSheet, View } from 'react-native';

import { Avatar, Column, Rating, Row, Text } from '../../../components/ui';
import { formatCount } from '../../../lib/text';
import { colors, radii, spacing } from '../../../theme';

const LOGO_SIZE = 80;

/**
 * The logo, which overlaps the cover above it, then the name, rating and followers. `action`
 * stands beside the logo. `background` is the colour behind it, for the logo's ring.
 *
 * @param {{
 *   company: import('../../../api/schema').components['schemas']['CompanySummary'],
 *   action?: import('react').ReactNode,
 *   background?: import('../../../theme/colors').ColorName,
 * }} props
 */
export function CompanyIntro({ company, action, background = 'background' }) {
  return (
    <Column gap="xs" style={styles.intro}>
      <Row align="flex-end" justify="space-between">
        <View style={[styles.ring, { backgroundColor: colors[background] }]}>
          <Avatar name={company.name} url={company.logoUrl} size={LOGO_SIZE} tone="dark" />
        </View>
        {action}
      </Row>
      <Text variant="title" role="heading">
        {company.name}
      </Text>
      <Row wrap gap="md">
        <Rating showCount average={company.ratingAvg} count={company.ratingCount} />
        <Text variant="caption">{formatCount(company.followerCount, 'follower')}</Text>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  intro: { marginTop: -LOGO_SIZE * 0.6, paddingHorizontal: spacing.xs },
  ring: { marginLeft: -spacing.xs, padding: spacing.xs, borderRadius: radii.round },
});
