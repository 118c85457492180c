import { router } from 'expo-router';

import { Button, EmptyCard, ModalSheet, Notice, Row, SubmitButton } from '../../../components/ui';
import { formatPrice } from '../../../lib/money';
import { formatCount } from '../../../lib/text';
import { SessionSummary } from '../../sessions/components/SessionSummary';
import { formatPlacesLeft } from '../../sessions/sessionText';
import { openAvailabilityForm } from '../availabilityLink';
import { useBookingAttempt } from '../useBookingAttempt';
import { BookingConfirmation } from './BookingConfirmation';
import { ParticipantsPicker } from './ParticipantsPicker';
import { PriceSummary } from './PriceSummary';

function describeError({ error, remainingCapacity, pricePerPerson }, currency) {
  if (error.code === 'session_full') {
    const message = `Only ${formatPlacesLeft(remainingCapacity)}. We've adjusted your party to fit.`;
    return { tone: 'warning', title: error.message, message };
  }
  if (error.code === 'price_changed') {
    const message = `New price per person: ${formatPrice(pricePerPerson, currency)}. Book again to accept it.`;
    return { tone: 'warning', title: 'The price has changed', message };
  }
  if (error.status === null) {
    return { tone: 'danger', message: `${error.message} You won't be booked twice.` };
  }
  return { tone: 'danger', message: error.message };
}

function BookingForm({ activity, attempt }) {
  const { participants, remainingCapacity, error } = attempt;
  return (
    <>
      <ParticipantsPicker
        value={participants}
        max={remainingCapacity}
        hint={formatPlacesLeft(remainingCapacity)}
        onChange={attempt.setParticipants}
      />
      <PriceSummary
        participants={participants}
        pricePerPerson={attempt.pricePerPerson}
        currency={activity.currency}
        companyName={activity.company.name}
      />
      {error && <Notice {...describeError(attempt, activity.currency)} />}
      <SubmitButton
        label={error?.status === null ? 'Try again' : `Book ${formatCount(participants, 'place')}`}
        loading={attempt.isPending}
        onPress={attempt.submit}
      />
    </>
  );
}

function BookingOutcome({ activity, session, attempt, onClose }) {
  function openTrip() {
    onClose();
    router.push(`/bookings/${attempt.booking?.id ?? session.bookingId}`);
  }

  function addAvailability() {
    onClose();
    openAvailabilityForm(activity, session);
  }

  if (attempt.booking) {
    return (
      <>
        <BookingConfirmation activity={activity} booking={attempt.booking} />
        <Row>
          <Button fill label="Done" variant="muted" onPress={onClose} />
          <Button fill label="View trip" onPress={openTrip} />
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
        actions={[{ label: 'View trip', disabled: !session.bookingId, onPress: openTrip }]}
      />
    );
  }
  if (attempt.remainingCapacity === 0) {
    return (
      <EmptyCard
        icon="users"
        iconTone="warning"
        title="This session just filled up"
        message="Say when you're free, and we'll tell you when something similar fits."
        actions={[
          { label: 'Add availability', onPress: addAvailability },
          { label: 'Other dates', onPress: onClose },
        ]}
      />
    );
  }
  return <BookingForm activity={activity} attempt={attempt} />;
}

function OpenBookingSheet({ activity, selection: { sheetSession, closeSheet } }) {
  const attempt = useBookingAttempt(activity, sheetSession);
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
  return selection.sheetSession && <OpenBookingSheet activity={activity} selection={selection} />;
}
