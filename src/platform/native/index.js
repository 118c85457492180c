import { parseApiUrl } from './apiUrl';
import { backgroundTask } from './backgroundTask';
import { addCalendarEvent } from './calendar';
import { DateTimePicker } from './DateTimePicker';
import { location } from './location';
import { createMapService } from './map';
import { createNotificationService } from './notifications';
import { Pager } from './Pager';
import { createUploadPart, pickPhotos, scaleToJpeg } from './photos';
import { deleteSharedFiles, shareFile } from './sharing';

export { defineBackgroundTask } from './backgroundTask';

/**
 * @param {{ apiUrl?: string, mapboxToken?: string }} settings
 * @returns {import('../contract').Platform}
 */
export function createNativePlatform({ apiUrl, mapboxToken }) {
  return {
    apiUrl: parseApiUrl(apiUrl),
    map: createMapService(mapboxToken),
    location,
    notifications: createNotificationService(),
    backgroundTask,
    photos: { pickPhotos, scaleToJpeg, createUploadPart },
    Pager,
    DateTimePicker,
    addCalendarEvent,
    shareFile,
    deleteSharedFiles,
  };
}
