import { createFakeNotifications } from '../../../test/support/platform';
import { syncReminders } from './reminders';

const NOW = new Date('2027-07-10T12:00:00Z');

function buildBooking(start, localStart) {
  const activity = { title: 'Dawn Ridge Hike', placeName: 'Fløyen' };
  return { id: 'trip-1', participants: 2, activity, session: { start, localStart } };
}

const getDates = (service) => [...service.scheduled.values()].map(({ date }) => date.toISOString());

test("a reminder is due at 18:00 the day before, in the activity's zone", async () => {
  const service = createFakeNotifications();

  await syncReminders(service, [buildBooking('2027-07-17T03:30:00Z', '2027-07-17T05:30')], NOW);

  expect(getDates(service)).toEqual(['2027-07-16T16:00:00.000Z']);
});

test('a moved trip moves its reminder', async () => {
  const service = createFakeNotifications();
  await syncReminders(service, [buildBooking('2027-07-17T09:00:00Z', '2027-07-17T09:00')], NOW);

  await syncReminders(service, [buildBooking('2027-07-18T09:00:00Z', '2027-07-18T09:00')], NOW);

  expect(getDates(service)).toEqual(['2027-07-17T18:00:00.000Z']);
});

test('a trip later today gets no reminder', async () => {
  const service = createFakeNotifications();

  await syncReminders(service, [buildBooking('2027-07-10T15:00:00Z', '2027-07-10T15:00')], NOW);

  expect(service.schedule).not.toHaveBeenCalled();
});
