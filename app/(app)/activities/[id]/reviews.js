export { ActivityReviewsScreen as default } from '../../../../src/features/reviews/screens/ReviewListScreens';
