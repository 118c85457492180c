export { ReviewScreen as default } from '../../../../../src/features/reviews/screens/ReviewScreen';
