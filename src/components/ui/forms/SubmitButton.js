import { useIsOnline } from '../../../api/useIsOnline';
import { Button } from '../Button';
import { Column } from '../Flex';
import { Text } from '../Text';

const OFFLINE_REASON = "You're offline. Reconnect to continue.";

/** States why writes are disabled. Renders nothing online. */
export function OfflineHint() {
  if (useIsOnline()) return null;
  return (
    <Text variant="caption" color="warning" align="center">
      {OFFLINE_REASON}
    </Text>
  );
}

/**
 * A Button that starts a write. Offline it is disabled; use it where the
 * screen's offline banner or an OfflineHint gives the reason.
 *
 * @param {import('../Button').ButtonProps} props
 */
export function WriteButton(props) {
  if (useIsOnline()) return <Button {...props} />;
  return (
    <Button
      {...props}
      disabled
      icon={props.icon && 'wifi-off'}
      accessibilityHint={OFFLINE_REASON}
    />
  );
}

/**
 * A full-width WriteButton with the OfflineHint above it.
 *
 * @param {import('../Button').ButtonProps} props
 */
export function SubmitButton(props) {
  return (
    <Column gap="sm">
      <OfflineHint />
      <WriteButton {...props} />
    </Column>
  );
}
