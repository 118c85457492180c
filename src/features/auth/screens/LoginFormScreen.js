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
  RidgeScene,
  SubmitButton,
  useIsShortScreen,
} from '../../../components/ui';
import { radii, spacing } from '../../../theme';
import { useLoginMutation } from '../api';
import { EmailField } from '../components/EmailField';
import { Headline } from '../components/Headline';
import { PromptLink } from '../components/PromptLink';
import { loginSchema } from '../schemas';

export function LoginFormScreen() {
  const { email = '' } = useLocalSearchParams();
  const navigation = useNavigation();
  const logoutReason = useAuthStore((state) => state.logoutReason);
  const isTall = !useIsShortScreen();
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
      {isTall && <RidgeScene isBanner style={styles.scene} />}
      <Column gap="lg" align="flex-start" style={styles.intro}>
        {!isTall && <Logo />}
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
  scene: { height: 192, borderRadius: radii.card },
  intro: { paddingHorizontal: spacing.xs, paddingVertical: spacing.sm },
  forgotPassword: { alignSelf: 'flex-end', paddingHorizontal: spacing.xs },
});
