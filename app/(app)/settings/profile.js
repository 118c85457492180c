export { ProfileEditScreen as default } from '../../../src/features/account/screens/ProfileEditScreen';
