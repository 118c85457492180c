import { router } from 'expo-router';

import { Button, Column, Row, Text } from '../../../components/ui';

function PolicyLink({ label, href }) {
  return (
    <Button
      role="link"
      variant="text"
      size="small"
      label={label}
      onPress={() => router.push(href)}
    />
  );
}

export function PolicyLinks() {
  return (
    <Column>
      <Text variant="caption" align="center">
        By creating an account, you agree to our terms.
      </Text>
      <Row wrap gap="xxs" justify="center">
        <PolicyLink label="Terms of use" href="/terms" />
        <PolicyLink label="Privacy" href="/privacy" />
      </Row>
    </Column>
  );
}
