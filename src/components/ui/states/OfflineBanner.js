import { useIsOnline } from '../../../api/useIsOnline';
import { formatInstant } from '../../../lib/dates';
import { Notice } from '../Notice';

/**
 * "You're offline", with the time at which the shown data was loaded. Renders nothing online.
 *
 * @param {{ updatedAt?: number, style?: import('react-native').ViewStyle }} props
 */
export function OfflineBanner({ updatedAt, style }) {
  if (useIsOnline()) return null;
  const meta = updatedAt ? `Updated ${formatInstant(updatedAt)}` : undefined;
  return <Notice tone="warning" icon="wifi-off" title="You're offline" meta={meta} style={style} />;
}
