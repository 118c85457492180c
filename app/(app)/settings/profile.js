export { EditProfileScreen as default } from '../../../src/features/account/screens/EditProfileScreen';
