export { ChooseRoleScreen as default } from '../../src/features/auth/screens/ChooseRoleScreen';
