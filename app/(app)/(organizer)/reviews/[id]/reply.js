export { ReplyScreen as default } from '../../../../../src/features/reviews/screens/ReplyScreen';
