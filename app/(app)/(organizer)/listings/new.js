export { PostActivityScreen as default } from '../../../../src/features/activity-editor/screens/PostActivityScreen';
