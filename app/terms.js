export { TermsOfUseScreen as default } from '../src/features/account/screens/TermsOfUseScreen';
