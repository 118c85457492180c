export { RosterScreen as default } from '../../../../../src/features/sessions/screens/RosterScreen';
