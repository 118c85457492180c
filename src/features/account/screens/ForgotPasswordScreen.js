import { zodResolver } from '@hookform/resolvers/zod';
import { router, useLocalSearchParams } from 'expo-router';
import { useForm } from 'react-hook-form';

import { setServerErrors } from '../../../api/formErrors';
import { FormScreen, SubmitButton } from '../../../components/ui';
import { EmailField } from '../../auth/components/EmailField';
import { useRequestResetCodeMutation } from '../api';
import { Introduction } from '../components/Introduction';
import { forgotPasswordSchema } from '../schemas';

export function ForgotPasswordScreen() {
  const { email = '' } = useLocalSearchParams();
  const requestCode = useRequestResetCodeMutation();
  const form = useForm({ resolver: zodResolver(forgotPasswordSchema), defaultValues: { email } });

  const submit = form.handleSubmit((values) =>
    requestCode.mutate(values, {
      onSuccess: () => router.push({ pathname: '/reset-password', params: values }),
      onError: (error) => setServerErrors(form, error),
    }),
  );

  return (
    <FormScreen
      form={form}
      confirmDiscard={false}
      footer={<SubmitButton label="Send code" loading={requestCode.isPending} onPress={submit} />}
    >
      <Introduction title="Forgot it?" subtitle="It happens.">
        Enter the email you registered with, and we will send a code to choose a new password.
      </Introduction>
      <EmailField control={form.control} returnKeyType="send" onSubmitEditing={submit} />
    </FormScreen>
  );
}
