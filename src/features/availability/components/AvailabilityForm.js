import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm, useFormState } from 'react-hook-form';

import { setServerErrors } from '../../../api/formErrors';
import { Field, FormScreen, Notice, SubmitButton, Text, TextField } from '../../../components/ui';
import { ActivityTypePicker } from '../../activities/components/ActivityTypeChips';
import { useSaveAvailabilityMutation } from '../api';
import { availabilitySchema, NOTE_MAX_LENGTH, toAvailabilityRequest } from '../availabilitySchema';
import { AreaField } from './AreaField';
import { DatesField } from './DatesField';

const PRIVACY_STATEMENT =
  'Organizers see only a count, from 3 people up. They never see your name, exact location or note.';

function TypesField({ control }) {
  const { field, fieldState } = useController({ control, name: 'types' });
  return (
    <Field label="What" error={fieldState.error?.message}>
      <ActivityTypePicker values={field.value} onChange={field.onChange} />
    </Field>
  );
}

/** The form is several screens long, so the footer repeats its first field error. */
function FirstFieldError({ control }) {
  const { errors } = useFormState({ control });
  const name = Object.keys(availabilitySchema.shape).find((fieldName) => errors[fieldName]);
  if (!name) return null;
  return (
    <Text variant="caption" color="danger" align="center">
      {errors[name].message}
    </Text>
  );
}

/**
 * Edits the window `availabilityId`, or creates one without it.
 *
 * @param {{
 *   title: string,
 *   availabilityId?: string,
 *   defaultValues: object,
 *   onSaved: (availability: import('../api').Schemas['Availability']) => void,
 * }} props
 */
export function AvailabilityForm({ title, availabilityId, defaultValues, onSaved }) {
  const form = useForm({ resolver: zodResolver(availabilitySchema), defaultValues });
  const mutation = useSaveAvailabilityMutation(availabilityId);

  const saveAvailability = form.handleSubmit((values) =>
    mutation.mutate(toAvailabilityRequest(values), {
      onSuccess: onSaved,
      onError: (error) => setServerErrors(form, error),
    }),
  );

  return (
    <FormScreen
      title={title}
      form={form}
      isSaved={mutation.isSuccess}
      footer={
        <>
          <FirstFieldError control={form.control} />
          <SubmitButton
            label="Save availability"
            loading={mutation.isPending}
            onPress={saveAvailability}
          />
        </>
      }
    >
      <DatesField control={form.control} />
      <TypesField control={form.control} />
      <AreaField control={form.control} />
      <TextField
        multiline
        control={form.control}
        name="note"
        isOptional
        label="Private note"
        placeholder="Only you see this"
        maxLength={NOTE_MAX_LENGTH}
      />
      <Notice icon="eye-off" message={PRIVACY_STATEMENT} />
    </FormScreen>
  );
}
