export { AddSessionScreen as default } from '../../../../src/features/sessions/screens/AddSessionScreen';
