import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Column, Icon, PasswordField, Row, Text } from '../../../components/ui';
import { spacing } from '../../../theme';
import { PASSWORD_RULES } from '../schemas';

function PasswordRule({ label, isMet }) {
  const color = isMet ? 'success' : 'textSecondary';
  return (
    <Row accessible gap="xs" role="img" aria-label={`${label}: ${isMet ? 'done' : 'needed'}`}>
      <Icon name={isMet ? 'check-circle' : 'circle'} size={14} color={color} />
      <Text variant="caption" color={color}>
        {label}
      </Text>
    </Row>
  );
}

/** A PasswordField for choosing a password, which ticks off each rule as it is met. */
export function NewPasswordField({ control, name, ...fieldProps }) {
  const password = useWatch({ control, name });
  return (
    <Column gap="sm">
      <PasswordField control={control} name={name} autoComplete="new-password" {...fieldProps} />
      <Row wrap gap="md" style={styles.rules}>
        {PASSWORD_RULES.map(({ label, isMet }) => (
          <PasswordRule key={label} label={label} isMet={isMet(password)} />
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  rules: { paddingHorizontal: spacing.xs },
});
