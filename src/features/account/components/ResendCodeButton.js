import { StyleSheet } from 'react-native';

import { Row, showErrorToast, showToast, Text, WriteButton } from '../../../components/ui';
import { spacing } from '../../../theme';
import { useRequestResetCodeMutation } from '../api';
import { useCountdown } from '../useCountdown';

const RESEND_DELAY_SECONDS = 60;

/** Offers a new code once the last one has had time to arrive. */
export function ResendCodeButton({ email }) {
  const { remainingSeconds, restart } = useCountdown(RESEND_DELAY_SECONDS);
  const requestCode = useRequestResetCodeMutation();

  function handleSent() {
    restart();
    showToast('Use the code in the newest email. We send up to 3 an hour.');
  }

  return (
    <Row wrap justify="space-between" style={styles.row}>
      <Text variant="caption">No email? Check spam.</Text>
      {remainingSeconds > 0 ? (
        <Text variant="caption">{`Resend in ${remainingSeconds} s`}</Text>
      ) : (
        <WriteButton
          label="Resend code"
          variant="muted"
          size="small"
          loading={requestCode.isPending}
          onPress={() =>
            requestCode.mutate({ email }, { onSuccess: handleSent, onError: showErrorToast })
          }
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.xs },
});
