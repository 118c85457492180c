export { ForgotPasswordScreen as default } from '../../src/features/account/screens/ForgotPasswordScreen';
