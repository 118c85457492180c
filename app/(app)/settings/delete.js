export { AccountDeletionScreen as default } from '../../../src/features/account/screens/AccountDeletionScreen';
