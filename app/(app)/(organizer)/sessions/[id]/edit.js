export { EditSessionScreen as default } from '../../../../../src/features/sessions/screens/EditSessionScreen';
