import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';

import { setServerErrors } from '../../../api/formErrors';
import {
  FormScreen,
  leaveForm,
  ListItem,
  RowGroup,
  SubmitButton,
  TextField,
} from '../../../components/ui';
import { useUpdateMeMutation } from '../../auth/api';
import { AvatarField } from '../../uploads/components/AvatarField';
import { usePhotoUploads } from '../../uploads/usePhotoUploads';
import { profileSchema } from '../schemas';

const NAME_HINTS = {
  adventurer: 'Shown on your reviews and bookings.',
  organizer: "Adventurers see your company's name, not this one.",
};

/** @param {{ user: import('../api').Schemas['User'] }} props */
export function ProfileForm({ user }) {
  const updateMe = useUpdateMeMutation();
  const avatar = usePhotoUploads({
    initialPhotos: user.avatarUrl ? [{ url: user.avatarUrl }] : [],
    maxCount: 1,
  });
  const form = useForm({
    resolver: zodResolver(profileSchema),
    defaultValues: { displayName: user.displayName },
  });
  const displayName = useWatch({ control: form.control, name: 'displayName' });

  function returnToSettings() {
    leaveForm(avatar.failedCount > 0 ? 'Saved without the new photo' : 'Profile saved');
  }

  const submit = form.handleSubmit((values) => {
    // A failed upload keeps the stored photo.
    const hasNewAvatar = avatar.isDirty && avatar.failedCount === 0;
    updateMe.mutate(hasNewAvatar ? { ...values, avatarUrl: avatar.photoUrls[0] ?? null } : values, {
      onSuccess: returnToSettings,
      onError: (error) => setServerErrors(form, error),
    });
  });

  return (
    <FormScreen
      title="Edit profile"
      form={form}
      isDirty={avatar.isDirty}
      isSaved={updateMe.isSuccess}
      footer={
        <SubmitButton
          label={avatar.isUploading ? 'Uploading photo' : 'Save'}
          loading={updateMe.isPending || avatar.isUploading}
          onPress={submit}
        />
      }
    >
      <AvatarField label="Photo" name={displayName} uploads={avatar} />
      <TextField
        control={form.control}
        name="displayName"
        label="Name"
        hint={NAME_HINTS[user.role]}
        autoCapitalize="words"
        autoComplete="name"
        returnKeyType="done"
      />
      <RowGroup>
        <ListItem icon="mail" iconTone="muted" title="Your login email" subtitle={user.email} />
      </RowGroup>
    </FormScreen>
  );
}
