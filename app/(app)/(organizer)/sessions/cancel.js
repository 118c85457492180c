export { CancelSessionsScreen as default } from '../../../../src/features/sessions/screens/CancelSessionsScreen';
