import { useState } from 'react';

import { Button, Notice, SubmitButton } from '../../../components/ui';
import { formatPrice } from '../../../lib/money';
import { formatCount } from '../../../lib/text';
import { formatRemainingCapacity } from '../../sessions/sessionText';
import { ContactFields } from './ContactFields';
import { ParticipantsPicker } from './ParticipantsPicker';
import { PriceSummary } from './PriceSummary';

function describeError({ error, remainingCapacity, pricePerPerson }, currency) {
  if (error.code === 'session_full') {
    const message = `Only ${formatRemainingCapacity(remainingCapacity)}. We've adjusted your party to fit.`;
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

/** Sends the BookingForm of `attempt`, and says why the last try failed. */
export function BookingFormFooter({ attempt, currency }) {
  const { participants, error } = attempt;
  // A validation error stands under its field.
  const hasNotice = error && error.code !== 'validation_failed';
  return (
    <>
      {hasNotice && <Notice {...describeError(attempt, currency)} />}
      <SubmitButton
        label={error?.status === null ? 'Try again' : `Book ${formatCount(participants, 'place')}`}
        loading={attempt.isPending}
        onPress={attempt.submit}
      />
    </>
  );
}

/**
 * `onJoinWaitlist` is offered once the party has taken all that is left of a partly booked session.
 *
 * @param {{
 *   activity: import('../../activities/api').Activity,
 *   session: import('../useSessionSelection').SessionSelection['session'],
 *   attempt: ReturnType<typeof import('../useBookingAttempt').useBookingAttempt>,
 *   onJoinWaitlist: () => void,
 * }} props
 */
export function BookingForm({ activity, session, attempt, onJoinWaitlist }) {
  const { participants, remainingCapacity, contactForm } = attempt;
  const [hasContactFields, setHasContactFields] = useState(() =>
    Object.values(contactForm.getValues()).some(Boolean),
  );
  const canWaitForMore =
    participants === remainingCapacity && participants < session.capacity && !session.waitlistEntry;
  return (
    <>
      <ParticipantsPicker
        value={participants}
        max={remainingCapacity}
        hint={formatRemainingCapacity(remainingCapacity)}
        onChange={attempt.setParticipants}
      >
        {canWaitForMore && (
          <Button
            label="Wait for more places"
            variant="muted"
            size="small"
            onPress={onJoinWaitlist}
          />
        )}
      </ParticipantsPicker>
      {hasContactFields ? (
        <ContactFields control={contactForm.control} />
      ) : (
        <Button
          label="Add a phone number or note"
          icon="plus"
          variant="text"
          size="small"
          onPress={() => setHasContactFields(true)}
        />
      )}
      <PriceSummary
        participants={participants}
        pricePerPerson={attempt.pricePerPerson}
        currency={activity.currency}
        companyName={activity.company.name}
      />
    </>
  );
}
