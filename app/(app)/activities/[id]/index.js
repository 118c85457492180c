export { ActivityDetailScreen as default } from '../../../../src/features/activities/screens/ActivityDetailScreen';
