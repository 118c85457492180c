export { ReportScreen as default } from '../../src/features/moderation/screens/ReportScreen';
