import { zodResolver } from '@hookform/resolvers/zod';
import { router, useLocalSearchParams } from 'expo-router';
import { useForm } from 'react-hook-form';

import { setCredentials } from '../../../api/authStore';
import { setServerErrors } from '../../../api/formErrors';
import { FormScreen, Notice, SubmitButton, TextField } from '../../../components/ui';
import { setPendingHref } from '../../navigation/pendingHref';
import { useRegisterMutation } from '../api';
import { EmailField } from '../components/EmailField';
import { NewPasswordField } from '../components/NewPasswordField';
import { PolicyLinks } from '../components/PolicyLinks';
import { PromptLink } from '../components/PromptLink';
import { REGISTER_SCHEMAS } from '../schemas';

const ROLE_NOTICES = {
  adventurer: {
    icon: 'material:hiking',
    title: 'Joining as an Adventurer',
    message: 'Organizers see your name when you book, never your email.',
  },
  organizer: {
    icon: 'flag',
    title: 'Joining as an Organizer',
    message: 'Next you set up your storefront and post an activity.',
  },
};

export function RegisterScreen() {
  const role = useLocalSearchParams().role === 'organizer' ? 'organizer' : 'adventurer';
  const register = useRegisterMutation();
  const form = useForm({
    resolver: zodResolver(REGISTER_SCHEMAS[role]),
    defaultValues: { companyName: '', displayName: '', email: '', password: '' },
  });
  const { control } = form;

  const submit = form.handleSubmit(async (values) => {
    try {
      const response = await register.mutateAsync({ ...values, role });
      if (role === 'organizer') setPendingHref('/company');
      setCredentials(response);
    } catch (error) {
      if (error.code === 'email_taken') form.setError('email', { message: error.message });
      else setServerErrors(form, error);
    }
  });

  return (
    <FormScreen
      title="Create account"
      form={form}
      isSaved={register.isSuccess}
      footer={<SubmitButton label="Create account" loading={register.isPending} onPress={submit} />}
    >
      <Notice {...ROLE_NOTICES[role]} />
      {role === 'organizer' && (
        <TextField
          control={control}
          name="companyName"
          label="Company name"
          autoCapitalize="words"
          autoComplete="organization"
          returnKeyType="next"
        />
      )}
      <TextField
        control={control}
        name="displayName"
        label="Your name"
        autoCapitalize="words"
        autoComplete="name"
        returnKeyType="next"
      />
      <EmailField control={control} />
      <NewPasswordField
        control={control}
        name="password"
        label="Password"
        returnKeyType="go"
        onSubmitEditing={submit}
      />
      <PolicyLinks />
      <PromptLink
        question="Have an account?"
        label="Log in"
        onPress={() => router.push('/login')}
      />
    </FormScreen>
  );
}
