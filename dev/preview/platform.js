import { addCalendarEvent, shareFile } from './files';
import { createLocation } from './location';
import { PreviewMapView } from './map/PreviewMapView';
import { createNotifications } from './notifications';
import { photos } from './photos';
import { PreviewDateTimePicker } from './PreviewDateTimePicker';
import { PreviewPager } from './PreviewPager';

// Browser tests and screenshot scenes set `previewSettings` before the page loads.
const settings = {
  apiUrl: process.env.EXPO_PUBLIC_API_URL,
  isMapAvailable: true,
  locationStatus: 'found',
  notificationPermission: 'granted',
  ...globalThis.previewSettings,
};

/** @type {import('../../src/platform/contract').Platform} */
export const previewPlatform = {
  apiUrl: settings.apiUrl,
  map: { isAvailable: settings.isMapAvailable, MapView: PreviewMapView },
  location: createLocation(settings.locationStatus),
  notifications: createNotifications(settings.notificationPermission),
  // A closed tab cannot run tasks.
  backgroundTask: { register: async () => {}, unregister: async () => {} },
  photos,
  Pager: PreviewPager,
  DateTimePicker: PreviewDateTimePicker,
  addCalendarEvent,
  shareFile,
  deleteSharedFiles() {},
};
