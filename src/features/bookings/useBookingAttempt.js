import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';
import { useState } from 'react';

import { setServerErrors } from '../../api/formErrors';
import { useNotificationPrompt } from '../notifications/useNotificationPrompt';
import { useCreateBookingMutation } from './api';

/**
 * One attempt to book `session`, from opening the sheet to the confirmation. Every request of the
 * attempt has the same idempotency key, so a retry after a timeout cannot book twice.
 *
 * @param {{ pricePerPerson: string }} activity
 * @param {import('./useSessionSelection').SessionSelection['session']} session
 * @param {import('react-hook-form').UseFormReturn} contactForm
 */
export function useBookingAttempt(activity, session, contactForm) {
  const [requestedParticipants, setParticipants] = useState(
    session.waitlistEntry?.participants ?? 1,
  );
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

  function handleError(error) {
    const { code, problem } = error;
    if (code === 'validation_failed') setServerErrors(contactForm, error);
    if (code === 'session_full') setRemainingCapacity(problem.remainingCapacity);
    if (code === 'price_changed') setPricePerPerson(problem.pricePerPerson);
  }

  const submit = contactForm.handleSubmit((contact) => {
    const request = { sessionId: session.id, participants, expectedPricePerPerson: pricePerPerson };
    mutation.mutate({ ...request, ...contact }, { onSuccess: handleSuccess, onError: handleError });
  });

  return {
    participants,
    setParticipants,
    remainingCapacity,
    pricePerPerson,
    contactForm,
    submit,
    isPending: mutation.isPending,
    error: mutation.error,
    booking: mutation.data,
  };
}
