import { router } from 'expo-router';

import { Button, EmptyCard, ModalSheet, Row } from '../../../components/ui';
import { SessionSummary } from '../../sessions/components/SessionSummary';
import { useBookingAttempt } from '../useBookingAttempt';
import { useContactForm } from '../useContactForm';
import { BookingConfirmation } from './BookingConfirmation';
import { BookingForm, BookingFormFooter } from './BookingForm';

/** Returns the sheet's `content`, and its `footer` if it has one, for the state of `attempt`. */
function renderOutcome({ activity, session, attempt, onJoinWaitlist, onClose }) {
  function openBooking() {
    onClose();
    router.push(`/bookings/${attempt.booking?.id ?? session.bookingId}`);
  }

  if (attempt.booking) {
    return {
      content: (
        <BookingConfirmation activity={activity} session={session} booking={attempt.booking} />
      ),
      footer: (
        <Row>
          <Button fill label="Done" variant="muted" onPress={onClose} />
          <Button fill label="View trip" onPress={openBooking} />
        </Row>
      ),
    };
  }
  if (attempt.error?.code === 'already_booked') {
    return {
      content: (
        <EmptyCard
          icon="check"
          title="You've already booked this session"
          message="To bring more or fewer people, change the party size of your trip."
          actions={[{ label: 'View trip', disabled: !session.bookingId, onPress: openBooking }]}
        />
      ),
    };
  }
  if (attempt.remainingCapacity === 0) {
    return {
      content: (
        <EmptyCard
          icon="users"
          iconTone="warning"
          title="This session just filled up"
          message="Join the waitlist to hear if places free up."
          actions={[
            { label: 'Join waitlist', onPress: onJoinWaitlist },
            { label: 'Other dates', onPress: onClose },
          ]}
        />
      ),
    };
  }
  return {
    content: (
      <BookingForm
        activity={activity}
        session={session}
        attempt={attempt}
        onJoinWaitlist={onJoinWaitlist}
      />
    ),
    footer: <BookingFormFooter attempt={attempt} currency={activity.currency} />,
  };
}

function OpenBookingSheet({
  activity,
  contactForm,
  selection: { sheetSession, openSheet, closeSheet },
}) {
  const attempt = useBookingAttempt(activity, sheetSession, contactForm);
  const { content, footer } = renderOutcome({
    activity,
    session: sheetSession,
    attempt,
    onJoinWaitlist: () => openSheet('waitlist'),
    onClose: closeSheet,
  });
  return (
    <ModalSheet
      isOpen
      title={attempt.booking ? "You're going" : 'Book places'}
      footer={footer}
      onClose={closeSheet}
    >
      <SessionSummary session={sheetSession} />
      {content}
    </ModalSheet>
  );
}

/**
 * Books the selected session. Each opening is a new attempt, with a new idempotency key.
 *
 * @param {{
 *   activity: import('../../activities/api').Activity,
 *   selection: import('../useSessionSelection').SessionSelection,
 * }} props
 */
export function BookingSheet({ activity, selection }) {
  const contactForm = useContactForm();
  if (selection.sheetName !== 'booking') return null;
  return <OpenBookingSheet activity={activity} contactForm={contactForm} selection={selection} />;
}
