import { router } from 'expo-router';
import { useState } from 'react';

import { ListItem, RowGroup, Stars, WriteButton } from '../../../components/ui';
import { formatLongDate } from '../../../lib/dates';
import { formatTotal } from '../../../lib/money';
import { formatCount } from '../../../lib/text';
import { formatSessionTime } from '../../sessions/sessionText';
import { isChangeable } from '../bookingState';
import { describePayment } from '../bookingText';
import { AddToCalendarRow } from './AddToCalendarRow';
import { BookingContactRow } from './BookingContactRow';
import { PartySizeSheet } from './PartySizeSheet';

/** When the booking runs, and for how many at what price. */
export function BookingFacts({ booking }) {
  const [isChangingParty, setIsChangingParty] = useState(false);
  const changeButton = isChangeable(booking) && (
    <WriteButton
      label="Change"
      aria-label="Change party size"
      variant="muted"
      size="small"
      onPress={() => setIsChangingParty(true)}
    />
  );
  const hasContactRow = booking.status === 'confirmed' || Boolean(booking.phone || booking.note);
  const payment = {
    confirmed: describePayment(booking, booking.company.name),
    completed: formatTotal(booking),
  };

  return (
    <>
      <RowGroup>
        <ListItem
          icon="calendar"
          title={formatLongDate(booking.session.localStart)}
          subtitle={formatSessionTime(booking.session)}
        />
        <ListItem
          icon="users"
          title={formatCount(booking.participants, 'place')}
          subtitle={payment[booking.status]}
          action={changeButton}
        />
        {hasContactRow && <BookingContactRow booking={booking} />}
        {isChangeable(booking) && (
          <AddToCalendarRow activity={booking.activity} session={booking.session} />
        )}
        {booking.review && (
          <ListItem
            icon="star"
            title="Your review"
            onPress={() => router.push(`/reviews/${booking.review.id}`)}
          >
            <Stars value={booking.review.stars} />
          </ListItem>
        )}
      </RowGroup>
      <PartySizeSheet
        booking={booking}
        isOpen={isChangingParty}
        onClose={() => setIsChangingParty(false)}
      />
    </>
  );
}
