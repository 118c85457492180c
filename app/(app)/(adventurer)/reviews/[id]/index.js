export { OwnReviewScreen as default } from '../../../../../src/features/reviews/screens/OwnReviewScreen';
