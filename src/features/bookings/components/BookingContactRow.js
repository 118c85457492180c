import { useState } from 'react';

import { setServerErrors } from '../../../api/formErrors';
import { FormError, ListItem, ModalSheet, showToast, SubmitButton } from '../../../components/ui';
import { joinDetails } from '../../../lib/text';
import { useUpdateContactMutation } from '../api';
import { useContactForm } from '../useContactForm';
import { ContactFields } from './ContactFields';

const TITLE = 'Phone and note';

/**
 * A row for a RowGroup that shows what the Organizer was told, and opens a sheet to change it.
 *
 * @param {{ booking: import('../api').BookingDetails }} props
 */
export function BookingContactRow({ booking }) {
  const mutation = useUpdateContactMutation(booking.id);
  const form = useContactForm(booking);
  const [isEditing, setIsEditing] = useState(false);

  const submit = form.handleSubmit((request) =>
    mutation.mutate(request, {
      onSuccess: () => {
        showToast('Phone and note saved');
        setIsEditing(false);
      },
      onError: (error) => setServerErrors(form, error),
    }),
  );

  return (
    <>
      <ListItem
        icon="phone"
        title={TITLE}
        subtitle={joinDetails(booking.phone, booking.note) || 'For the organizer only'}
        onPress={() => setIsEditing(true)}
      />
      <ModalSheet isOpen={isEditing} title={TITLE} onClose={() => setIsEditing(false)}>
        <ContactFields control={form.control} />
        <FormError control={form.control} />
        <SubmitButton label="Save" loading={mutation.isPending} onPress={submit} />
      </ModalSheet>
    </>
  );
}
