import { Badge } from '../../../components/ui';

const BADGES = {
  draft: { label: 'Draft', icon: 'edit-3' },
  archived: { label: 'Archived', icon: 'archive' },
  published: { label: 'On the map', icon: 'map-pin', tone: 'success' },
  unbookable: { label: 'Not on the map', icon: 'eye-off', tone: 'warning' },
};

/**
 * Tells an owner whether adventurers can find an activity.
 *
 * @param {{ status: import('../api').Schemas['ActivityStatus'], hasOpenSession: boolean }} props
 */
export function StatusBadge({ status, hasOpenSession }) {
  const isUnbookable = status === 'published' && !hasOpenSession;
  return <Badge {...BADGES[isUnbookable ? 'unbookable' : status]} />;
}
