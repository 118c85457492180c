export { PrivacyScreen as default } from '../src/features/account/screens/PrivacyScreen';
