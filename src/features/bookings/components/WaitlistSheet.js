import { useState } from 'react';

import { ModalSheet, Notice, showToast, SubmitButton, WriteButton } from '../../../components/ui';
import { useNotificationPrompt } from '../../notifications/useNotificationPrompt';
import { SessionSummary } from '../../sessions/components/SessionSummary';
import { useJoinWaitlistMutation, useLeaveWaitlistMutation } from '../api';
import { FIRST_TO_BOOK_RULE } from '../waitlist';
import { ParticipantsPicker } from './ParticipantsPicker';

function OpenWaitlistSheet({ session, onClose }) {
  const entry = session.waitlistEntry;
  const joinMutation = useJoinWaitlistMutation();
  const leaveMutation = useLeaveWaitlistMutation();
  const promptForNotifications = useNotificationPrompt();
  const [requestedParticipants, setParticipants] = useState(entry?.participants ?? 1);
  // A smaller party can book at once.
  const minParticipants = Math.min(session.remainingCapacity + 1, session.capacity);
  const participants = Math.max(requestedParticipants, minParticipants);
  const error = joinMutation.error ?? leaveMutation.error;

  function handleJoined() {
    showToast("You're on the waitlist");
    promptForNotifications();
    onClose();
  }

  function handleLeft() {
    showToast("You've left the waitlist");
    onClose();
  }

  const footer = (
    <>
      {error && <Notice tone="danger" message={error.message} />}
      <SubmitButton
        label={entry ? 'Save' : 'Notify me'}
        disabled={participants === entry?.participants}
        loading={joinMutation.isPending}
        onPress={() =>
          joinMutation.mutate({ sessionId: session.id, participants }, { onSuccess: handleJoined })
        }
      />
    </>
  );
  return (
    <ModalSheet isOpen title="Waitlist" footer={footer} onClose={onClose}>
      <SessionSummary session={session} />
      <ParticipantsPicker
        value={participants}
        min={minParticipants}
        max={session.capacity}
        hint="Including you"
        onChange={setParticipants}
      />
      <Notice
        icon="bell"
        message={`We'll tell everyone waiting when there's room for their party. ${FIRST_TO_BOOK_RULE}`}
      />
      {entry && (
        <WriteButton
          label="Leave waitlist"
          variant="dangerText"
          loading={leaveMutation.isPending}
          onPress={() => leaveMutation.mutate(entry.id, { onSuccess: handleLeft })}
        />
      )}
    </ModalSheet>
  );
}

/**
 * Joins the waitlist of the selected session, or changes or ends the user's entry.
 *
 * @param {{ selection: import('../useSessionSelection').SessionSelection }} props
 */
export function WaitlistSheet({ selection: { sheetName, sheetSession, closeSheet } }) {
  if (sheetName !== 'waitlist') return null;
  return <OpenWaitlistSheet session={sheetSession} onClose={closeSheet} />;
}
