import { StyleSheet } from 'react-native';

import { Text, Touchable } from '../../../components/ui';
import { sizes } from '../../../theme';

/** A question with its answer as a link: "Have an account? Log in". */
export function PromptLink({ question, label, onPress }) {
  return (
    <Touchable role="link" onPress={onPress} style={styles.link}>
      <Text color="textSecondary" align="center">
        {question}{' '}
        <Text color="textPrimary" weight="bold">
          {label}
        </Text>
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { justifyContent: 'center', minHeight: sizes.touchTarget },
});
