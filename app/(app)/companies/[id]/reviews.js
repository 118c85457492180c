export { CompanyReviewsScreen as default } from '../../../../src/features/reviews/screens/ReviewListScreens';
