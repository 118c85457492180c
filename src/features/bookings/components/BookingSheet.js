import { router } from 'expo-router';

import { Button, EmptyCard, ModalSheet, Row } from '../../../components/ui';
import { SessionSummary } from '../../sessions/components/SessionSummary';
import { useBookingAttempt } from '../useBookingAttempt';
import { useContactForm } from '../useContactForm';
import { BookingConfirmation } from './BookingConfirmation';
import { BookingForm } from './BookingForm';

function BookingOutcome({ activity, session, attempt, onJoinWaitlist, onClose }) {
  function openBooking() {
    onClose();
    router.push(`/bookings/${attempt.booking?.id ?? session.bookingId}`);
  }

  if (attempt.booking) {
    return (
      <>
        <BookingConfirmation activity={activity} session={session} booking={attempt.booking} />
        <Row>
          <Button fill label="Done" variant="muted" onPress={onClose} />
          <Button fill label="View trip" onPress={openBooking} />
        </Row>
      </>
    );
  }
  if (attempt.error?.code === 'already_booked') {
    return (
      <EmptyCard
        icon="check"
        title="You've already booked this session"
        message="To bring more or fewer people, change the party size of your trip."
        actions={[{ label: 'View trip', disabled: !session.bookingId, onPress: openBooking }]}
      />
    );
  }
  if (attempt.remainingCapacity === 0) {
    return (
      <EmptyCard
        icon="users"
        iconTone="warning"
        title="This session just filled up"
        message="Join the waitlist, and we'll tell you if places free up."
        actions={[
          { label: 'Join waitlist', onPress: onJoinWaitlist },
          { label: 'Other dates', onPress: onClose },
        ]}
      />
    );
  }
  return (
    <BookingForm
      activity={activity}
      session={session}
      attempt={attempt}
      onJoinWaitlist={onJoinWaitlist}
    />
  );
}

function OpenBookingSheet({
  activity,
  contactForm,
  selection: { sheetSession, openSheet, closeSheet },
}) {
  const attempt = useBookingAttempt(activity, sheetSession, contactForm);
  return (
    <ModalSheet
      isOpen
      title={attempt.booking ? "You're going" : 'Book places'}
      onClose={closeSheet}
    >
      <SessionSummary session={sheetSession} />
      <BookingOutcome
        activity={activity}
        session={sheetSession}
        attempt={attempt}
        onJoinWaitlist={() => openSheet('waitlist')}
        onClose={closeSheet}
      />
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
