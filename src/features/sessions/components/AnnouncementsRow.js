import { router } from 'expo-router';

import { ListItem, RowGroup } from '../../../components/ui';
import { isActive } from '../sessionState';

/**
 * Leads from the roster to the announcements, when there are guests to write to or any to read.
 *
 * @param {{ session: import('../api').SessionWithRoster }} props
 */
export function AnnouncementsRow({ session }) {
  const sentCount = session.announcements.length;
  const canSend = isActive(session) && session.roster.length > 0;
  if (sentCount === 0 && !canSend) return null;
  return (
    <RowGroup>
      <ListItem
        title="Announcements"
        subtitle={sentCount > 0 ? `${sentCount} sent` : 'Message everyone who has booked'}
        onPress={() => router.push(`/sessions/${session.id}/announcements`)}
      />
    </RowGroup>
  );
}
