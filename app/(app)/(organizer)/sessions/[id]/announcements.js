export { AnnouncementsScreen as default } from '../../../../../src/features/sessions/screens/AnnouncementsScreen';
