export { ListingScreen as default } from '../../../../../src/features/activity-editor/screens/ListingScreen';
