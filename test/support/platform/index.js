import { FakeDateTimePicker } from './FakeDateTimePicker';
import { FakeMapView } from './FakeMapView';
import { FakePager } from './FakePager';
import { createFakeLocation } from './location';
import { createFakeNotifications } from './notifications';
import { createFakePhotos } from './photos';

export { createFakeLocation, createFakeNotifications };

/**
 * Every function of the result is a Jest mock, so a test can assert on it or override it.
 *
 * @param {Partial<import('../../../src/platform/contract').Platform>} [overrides]
 */
export function createFakePlatform(overrides) {
  return {
    apiUrl: 'http://api.test',
    map: { isAvailable: true, MapView: FakeMapView },
    location: createFakeLocation(),
    notifications: createFakeNotifications(),
    backgroundTask: { register: jest.fn(async () => {}), unregister: jest.fn(async () => {}) },
    photos: createFakePhotos(),
    Pager: FakePager,
    DateTimePicker: FakeDateTimePicker,
    addCalendarEvent: jest.fn(async () => {}),
    shareFile: jest.fn(async () => {}),
    deleteSharedFiles: jest.fn(),
    ...overrides,
  };
}
