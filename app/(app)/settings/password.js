export { PasswordChangeScreen as default } from '../../../src/features/account/screens/PasswordChangeScreen';
