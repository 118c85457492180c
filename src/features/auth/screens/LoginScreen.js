import { zodResolver } from '@hookform/resolvers/zod';
import { router, useLocalSearchParams, useNavigation } from 'expo-router';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { useAuthStore } from '../../../api/authStore';
import { setServerErrors } from '../../../api/formErrors';
import {
  Button,
  Column,
  FormScreen,
  Logo,
  Notice,
  PasswordField,
  SubmitButton,
} from '../../../components/ui';
import { spacing } from '../../../theme';
import { useLoginMutation } from '../api';
import { EmailField } from '../components/EmailField';
import { Headline } from '../components/Headline';
import { PromptLink } from '../components/PromptLink';
import { loginSchema } from '../schemas';

export function LoginScreen() {
  const { email = '' } = useLocalSearchParams();
  const navigation = useNavigation();
  const logoutReason = useAuthStore((state) => state.logoutReason);
  const login = useLoginMutation();
  const form = useForm({ resolver: zodResolver(loginSchema), values: { email, password: '' } });

  const submit = form.handleSubmit((credentials) =>
    login.mutate(credentials, { onError: (error) => setServerErrors(form, error) }),
  );

  function openForgotPassword() {
    router.push({ pathname: '/forgot-password', params: { email: form.getValues('email') } });
  }

  return (
    <FormScreen
      form={form}
      confirmDiscard={false}
      showBack={navigation.canGoBack()}
      footer={<SubmitButton label="Log in" loading={login.isPending} onPress={submit} />}
    >
      <Column gap="lg" align="flex-start" style={styles.intro}>
        <Logo />
        <Headline title="Welcome back." subtitle="The trail is waiting." />
      </Column>
      {logoutReason && <Notice tone="warning" icon="lock" message={logoutReason} />}
      <EmailField control={form.control} />
      <Column>
        <PasswordField
          control={form.control}
          name="password"
          label="Password"
          returnKeyType="go"
          onSubmitEditing={submit}
        />
        <Button
          label="Forgot password?"
          variant="text"
          size="small"
          onPress={openForgotPassword}
          style={styles.forgotPassword}
        />
      </Column>
      <PromptLink
        question="New to Wildweek?"
        label="Create an account"
        onPress={() => router.push('/choose-role')}
      />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  intro: { paddingHorizontal: spacing.xs, paddingVertical: spacing.sm },
  forgotPassword: { alignSelf: 'flex-end', paddingHorizontal: spacing.xs },
});
