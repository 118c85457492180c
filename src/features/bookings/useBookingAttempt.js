import { randomUUID } from 'expo-crypto';
import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';
import { useState } from 'react';

import { useNotificationPrompt } from '../notifications/useNotificationPrompt';
import { useCreateBookingMutation } from './api';

/**
 * One attempt to book `session`, from opening the sheet to the confirmation. Every request of the
 * attempt has the same idempotency key, so a retry after a timeout cannot book twice.
 *
 * @param {{ pricePerPerson: string }} activity
 * @param {import('../sessions/api').Session} session
 */
export function useBookingAttempt(activity, session) {
  const [idempotencyKey] = useState(() => randomUUID());
  const [requestedParticipants, setParticipants] = useState(1);
  const [remainingCapacity, setRemainingCapacity] = useState(session.remainingCapacity);
  // Held in state, so that only a refusal, which the user sees, can change the price in the sheet.
  const [pricePerPerson, setPricePerPerson] = useState(activity.pricePerPerson);
  const mutation = useCreateBookingMutation();
  const promptForNotifications = useNotificationPrompt();

  const participants = Math.min(requestedParticipants, remainingCapacity);

  function handleSuccess() {
    notificationAsync(NotificationFeedbackType.Success);
    promptForNotifications();
  }

  function handleError({ code, problem }) {
    if (code === 'session_full') setRemainingCapacity(problem.remainingCapacity);
    if (code === 'price_changed') setPricePerPerson(problem.pricePerPerson);
  }

  function submit() {
    const request = { sessionId: session.id, participants, expectedPricePerPerson: pricePerPerson };
    mutation.mutate(
      { ...request, idempotencyKey },
      { onSuccess: handleSuccess, onError: handleError },
    );
  }

  return {
    participants,
    setParticipants,
    remainingCapacity,
    pricePerPerson,
    submit,
    isPending: mutation.isPending,
    error: mutation.error,
    booking: mutation.data,
  };
}
