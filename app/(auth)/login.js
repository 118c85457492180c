export { LoginFormScreen as default } from '../../src/features/auth/screens/LoginFormScreen';
