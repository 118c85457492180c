import { useState } from 'react';

import { ModalSheet, Notice, showToast, SubmitButton } from '../../../components/ui';
import { formatCount } from '../../../lib/text';
import { useUpdateBookingMutation } from '../api';
import { ParticipantsPicker } from './ParticipantsPicker';
import { PriceSummary } from './PriceSummary';

function PartySizeForm({ trip, onSaved }) {
  const mutation = useUpdateBookingMutation(trip.id);
  const [requestedParticipants, setParticipants] = useState(trip.participants);
  // A refusal refreshes the trip, which lowers the maximum.
  const maxParticipants = trip.participants + trip.session.remainingCapacity;
  const participants = Math.min(requestedParticipants, maxParticipants);

  function save() {
    mutation.mutate(
      { participants },
      {
        onSuccess: () => {
          showToast(`You now have ${formatCount(participants, 'place')}`);
          onSaved();
        },
      },
    );
  }

  return (
    <>
      <ParticipantsPicker
        value={participants}
        max={maxParticipants}
        hint={`Room for up to ${maxParticipants}`}
        onChange={setParticipants}
      />
      <PriceSummary
        participants={participants}
        pricePerPerson={trip.pricePerPerson}
        currency={trip.currency}
        companyName={trip.company.name}
      />
      {mutation.error && <Notice tone="danger" message={mutation.error.message} />}
      <SubmitButton
        label="Save"
        disabled={participants === trip.participants}
        loading={mutation.isPending}
        onPress={save}
      />
    </>
  );
}

/** @param {{ trip: import('../api').Trip, isOpen: boolean, onClose: () => void }} props */
export function PartySizeSheet({ trip, isOpen, onClose }) {
  return (
    <ModalSheet isOpen={isOpen} title="Party size" onClose={onClose}>
      <PartySizeForm trip={trip} onSaved={onClose} />
    </ModalSheet>
  );
}
