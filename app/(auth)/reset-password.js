export { ResetPasswordScreen as default } from '../../src/features/account/screens/ResetPasswordScreen';
