import { TextField } from '../../../components/ui';
import { CONTACT_LIMITS } from '../useContactForm';

/** @param {{ control: import('react-hook-form').Control }} props `control` is of `useContactForm`. */
export function ContactFields({ control }) {
  return (
    <>
      <TextField
        control={control}
        name="phone"
        isOptional
        label="Phone"
        placeholder="With country code"
        inputMode="tel"
        autoComplete="tel"
        returnKeyType="next"
      />
      <TextField
        multiline
        control={control}
        name="note"
        isOptional
        label="Note"
        placeholder="For example, allergies or children's ages"
        hint="Only the organizer sees these."
        maxLength={CONTACT_LIMITS.note.maxLength}
      />
    </>
  );
}
