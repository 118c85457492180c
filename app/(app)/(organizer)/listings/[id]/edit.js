export { EditActivityScreen as default } from '../../../../../src/features/activity-editor/screens/EditActivityScreen';
