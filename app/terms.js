export { TermsScreen as default } from '../src/features/account/screens/TermsScreen';
