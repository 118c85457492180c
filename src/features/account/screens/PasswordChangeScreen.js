import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { setServerErrors } from '../../../api/formErrors';
import { FormScreen, leaveForm, Notice, PasswordField, SubmitButton } from '../../../components/ui';
import { NewPasswordField } from '../../auth/components/NewPasswordField';
import { useChangePasswordMutation } from '../api';
import { changePasswordSchema } from '../schemas';

export function PasswordChangeScreen() {
  const changePassword = useChangePasswordMutation();
  const form = useForm({
    resolver: zodResolver(changePasswordSchema),
    defaultValues: { currentPassword: '', newPassword: '' },
  });

  const submit = form.handleSubmit((values) =>
    changePassword.mutate(values, {
      onSuccess: () => leaveForm('Password changed'),
      onError: (error) => setServerErrors(form, error),
    }),
  );

  return (
    <FormScreen
      title="Change password"
      form={form}
      isSaved={changePassword.isSuccess}
      footer={
        <SubmitButton label="Save password" loading={changePassword.isPending} onPress={submit} />
      }
    >
      <PasswordField
        control={form.control}
        name="currentPassword"
        label="Current password"
        returnKeyType="next"
      />
      <NewPasswordField
        control={form.control}
        name="newPassword"
        label="New password"
        returnKeyType="done"
        onSubmitEditing={submit}
      />
      <Notice
        icon="smartphone"
        message="You stay logged in on this phone. Any other phone is logged out."
      />
    </FormScreen>
  );
}
