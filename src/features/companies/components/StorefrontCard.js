import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { Button, Card, Column, Row, WriteButton } from '../../../components/ui';
import { radii, spacing } from '../../../theme';
import { CompanyCover } from './CompanyCover';
import { CompanyIntro } from './CompanyIntro';

/** The owner's view of the storefront, with the ways to edit and preview it. */
export function StorefrontCard({ company }) {
  return (
    <Card padding="sm" gap="sm">
      <CompanyCover isBanner company={company} style={styles.cover} />
      <Column gap="md" style={styles.body}>
        <CompanyIntro company={company} background="surface" />
        <Row>
          <WriteButton
            fill
            label="Edit"
            aria-label="Edit storefront"
            icon="edit-2"
            variant="dark"
            size="small"
            onPress={() => router.push('/company-edit')}
          />
          <Button
            fill
            label="Preview"
            icon="eye"
            variant="muted"
            size="small"
            onPress={() => router.push(`/companies/${company.id}`)}
          />
        </Row>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  cover: { aspectRatio: 2.6, borderRadius: radii.photo },
  body: { paddingHorizontal: spacing.sm, paddingBottom: spacing.sm },
});
