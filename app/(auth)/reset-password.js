export { PasswordResetScreen as default } from '../../src/features/account/screens/PasswordResetScreen';
