/** The icon of each kind of notification, and the route under which its target id opens. */
const KINDS = {
  booking_confirmed: { icon: 'check', route: '/bookings' },
  booking_cancelled: { icon: 'x', route: '/bookings' },
  session_cancelled: { icon: 'x', route: '/bookings', tone: 'danger' },
  session_changed: { icon: 'clock', route: '/bookings', tone: 'warning' },
  review_reply: { icon: 'message-circle', route: '/reviews' },
  new_activity: { icon: 'flag', route: '/activities' },
  availability_match: { icon: 'calendar', route: '/activities' },
  announcement: { icon: 'message-circle', route: '/bookings' },
  waitlist_opening: { icon: 'users', route: '/activities' },
  waitlist_cancelled: { icon: 'x', route: '/activities', tone: 'danger' },
  trip_reminder: { route: '/bookings' },
};

/** An installed app can be older than the server, and so be sent a kind that it does not know. */
export function getKindAppearance(kind) {
  return { icon: 'bell', tone: 'accent', ...KINDS[kind] };
}

export function getTargetHref({ kind, targetId }) {
  return KINDS[kind] ? `${KINDS[kind].route}/${targetId}` : '/notifications';
}
