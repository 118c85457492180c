import { Notice } from '../../../components/ui';
import { isCancelled } from '../../sessions/sessionState';

/** Who cancelled, and why. */
export function CancellationNotice({ session }) {
  if (!isCancelled(session)) {
    return <Notice tone="muted" icon="x-circle" title="You cancelled this booking" />;
  }
  return (
    <Notice
      tone="danger"
      icon="x-circle"
      title="The organizer cancelled this session"
      message={session.cancellationReason && `“${session.cancellationReason}”`}
    />
  );
}
