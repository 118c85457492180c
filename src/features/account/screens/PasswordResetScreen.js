import { zodResolver } from '@hookform/resolvers/zod';
import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { useForm } from 'react-hook-form';

import { setServerErrors } from '../../../api/formErrors';
import { Column, FormScreen, showToast, SubmitButton, Text } from '../../../components/ui';
import { NewPasswordField } from '../../auth/components/NewPasswordField';
import { useResetPasswordMutation } from '../api';
import { Introduction } from '../components/Introduction';
import { ResendCodeButton } from '../components/ResendCodeButton';
import { ResetCodeField } from '../components/ResetCodeField';
import { resetPasswordSchema } from '../schemas';

export function PasswordResetScreen() {
  const { email } = useLocalSearchParams();
  const resetPassword = useResetPasswordMutation();
  const form = useForm({
    resolver: zodResolver(resetPasswordSchema),
    defaultValues: { code: '', password: '' },
  });

  function returnToLogin() {
    showToast('Password changed. Log in with the new one.');
    router.dismissTo({ pathname: '/login', params: { email } });
  }

  const submit = form.handleSubmit((values) =>
    resetPassword.mutate(
      { email, ...values },
      { onSuccess: returnToLogin, onError: (error) => setServerErrors(form, error) },
    ),
  );

  if (!email) return <Redirect href="/forgot-password" />;

  return (
    <FormScreen
      form={form}
      isSaved={resetPassword.isSuccess}
      footer={
        <SubmitButton label="Reset password" loading={resetPassword.isPending} onPress={submit} />
      }
    >
      <Introduction title="Check your email." subtitle="Then start afresh.">
        If <Text weight="bold">{email}</Text> has an account, a code is on its way. It works for 15
        minutes.
      </Introduction>
      <Column gap="xs">
        <ResetCodeField control={form.control} name="code" />
        <ResendCodeButton email={email} />
      </Column>
      <NewPasswordField
        control={form.control}
        name="password"
        label="New password"
        returnKeyType="done"
        onSubmitEditing={submit}
      />
    </FormScreen>
  );
}
