import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { useAuthStore } from '../../../api/authStore';
import { setServerErrors } from '../../../api/formErrors';
import { FormScreen, Notice, PasswordField, showToast, SubmitButton } from '../../../components/ui';
import { useDeleteAccountMutation, useDeletionPreviewQuery } from '../api';
import { FactList } from '../components/FactList';
import { describeCancellations, getDeletionConsequences } from '../deletionConsequences';
import { deleteAccountSchema } from '../schemas';

export function AccountDeletionScreen() {
  const role = useAuthStore((state) => state.role);
  const { data: preview } = useDeletionPreviewQuery();
  const deleteAccount = useDeleteAccountMutation();
  const form = useForm({
    resolver: zodResolver(deleteAccountSchema),
    defaultValues: { password: '' },
  });

  // A deletion unmounts this screen, so the callbacks of `mutate` would not run.
  const submit = form.handleSubmit((values) =>
    deleteAccount.mutateAsync(values).then(
      () => showToast('Your account has been deleted'),
      (error) => setServerErrors(form, error),
    ),
  );

  return (
    <FormScreen
      title="Delete account"
      form={form}
      confirmDiscard={false}
      footer={
        <SubmitButton
          label="Delete my account"
          variant="danger"
          loading={deleteAccount.isPending}
          onPress={submit}
        />
      }
    >
      <Notice
        tone="warning"
        title="This can't be undone"
        message={preview && describeCancellations(role, preview)}
      />
      <FactList facts={getDeletionConsequences(role)} iconTone="muted" />
      <PasswordField
        control={form.control}
        name="password"
        label="Password"
        hint="Enter your password to confirm."
        returnKeyType="done"
      />
    </FormScreen>
  );
}
