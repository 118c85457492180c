import { fireEvent, fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import {
  createSession,
  getDateInDays,
  publishActivity,
  registerAdventurer,
  registerOrganizer,
} from '../support/builders';
import { fillFields, press } from '../support/interactions';
import { failRequests, goOffline, holdRequests } from '../support/network';
import { createFakeLocation } from '../support/platform';
import { renderApp, restartApp, waitUntilStored } from '../support/renderApp';

const VOSS = { lat: 60.629, lng: 6.415 };
const OPEN_SEA = { lat: 60.39, lng: 4.75 };

let account;

beforeAll(async () => {
  const organizer = await registerOrganizer();
  account = await registerAdventurer();

  async function publishWithSession(fields, dayCount) {
    const activity = await publishActivity(organizer, fields);
    await createSession(organizer, activity, { localStart: `${getDateInDays(dayCount)}T09:00` });
  }

  await publishWithSession({ title: 'Fjord Paddle', type: 'kayaking', lat: 60.45, lng: 5.3 }, 20);
  await publishWithSession({ title: 'Dawn Ridge Hike' }, 7);
  await publishWithSession({ title: 'Voss Ski Day', type: 'skiing', ...VOSS }, 7);
});

function openExplore(location, platform) {
  return renderApp({ account, platform: { location: createFakeLocation(location), ...platform } });
}

function expectPins(expectedTitles) {
  const getTitle = (pin) => pin.props.accessibilityLabel.split(',')[0];
  return waitFor(() =>
    expect(screen.getAllByTestId('map-pin').map(getTitle).sort()).toEqual(expectedTitles),
  );
}

const getMapProps = () => screen.getByTestId('map').props;

test('check 11: with location denied, searching a town centres the map there', async () => {
  await openExplore({ status: 'denied' });

  await screen.findByText('Where do you want to explore?');
  await press('Search for a town');
  await fillFields({ Town: 'tromso' });
  await fireEventAsync.press((await screen.findAllByText('Tromsø'))[0]);

  await screen.findByRole('button', { name: 'Change place, Tromsø' });
  expect(getMapProps().camera.center).toEqual({
    lat: expect.closeTo(69.65, 1),
    lng: expect.closeTo(18.96, 1),
  });
});

test('the results do not wait for the name of the place', async () => {
  const releaseName = holdRequests('GET /geocode/reverse');
  await openExplore();

  await expectPins(['Dawn Ridge Hike', 'Fjord Paddle']);
  releaseName();

  await screen.findByRole('button', { name: 'Change place, Bergen' });
});

test('the permission is requested only when the user asks for their location', async () => {
  const { platform } = await openExplore({ status: 'undetermined' });
  await screen.findByText('Find activities near you');
  expect(platform.location.getCurrentLocation).not.toHaveBeenCalledWith({ canPrompt: true });

  await press('Use my location');

  await expectPins(['Dawn Ridge Hike', 'Fjord Paddle']);
});

test('a blocked permission leads to the settings', async () => {
  const { platform } = await openExplore({ status: 'blocked' });
  await press('Open settings');
  expect(platform.location.openSettings).toHaveBeenCalled();
});

test.each([
  ['servicesOff', 'Location services are off'],
  ['timeout', "We couldn't find your location"],
])('after the location status %s, Try again finds the activities', async (status, title) => {
  const { platform } = await openExplore({ status });
  await screen.findByText(title);
  platform.location.getCurrentLocation = createFakeLocation().getCurrentLocation;

  await press('Try again');

  await expectPins(['Dawn Ridge Hike', 'Fjord Paddle']);
});

test('the list is ordered by distance', async () => {
  await openExplore();
  const titles = await screen.findAllByText(/^(Dawn Ridge Hike|Fjord Paddle)$/);
  expect(titles.map((title) => title.props.children)).toEqual(['Dawn Ridge Hike', 'Fjord Paddle']);
});

test("the top card's pin is highlighted", async () => {
  await openExplore();
  expect(
    await screen.findByRole('button', { name: 'Dawn Ridge Hike, €45', selected: true }),
  ).toBeOnTheScreen();
});

test('a pin opens Activity Detail', async () => {
  await openExplore();
  await press('Fjord Paddle, €45');
  expect(await screen.findByRole('heading', { name: 'Fjord Paddle' })).toBeOnTheScreen();
});

test('a type chip narrows the search', async () => {
  await openExplore();
  await press('Kayaking', 'radio');
  await expectPins(['Fjord Paddle']);
});

test('a wider radius is drawn and searched', async () => {
  await openExplore();
  await press('Filters');
  await press('100 km', 'radio');
  await press('Show activities');

  await expectPins(['Dawn Ridge Hike', 'Fjord Paddle', 'Voss Ski Day']);
  expect(getMapProps().circle.radiusKm).toBe(100);
});

test('a date range keeps the activities with a session in it', async () => {
  await openExplore();
  await press('Filters');
  await press('Next week', 'radio');
  await press('Show activities');
  await expectPins(['Dawn Ridge Hike']);
});

test('"Search this area" moves the search to where the user has panned', async () => {
  await openExplore();
  await expectPins(['Dawn Ridge Hike', 'Fjord Paddle']);

  fireEvent(screen.getByTestId('map'), 'cameraIdle', {
    center: VOSS,
    radiusKm: 25,
    isUserMove: true,
  });
  await press('Search this area');

  await expectPins(['Voss Ski Day']);
  expect(screen.queryByText('Search this area')).toBeNull();
});

test('an empty search offers the next radius', async () => {
  await openExplore({ coordinates: OPEN_SEA });
  await screen.findByText('No activities here yet — widen the radius');
  await press('Search 50 km');
  await expectPins(['Dawn Ridge Hike', 'Fjord Paddle']);
});

test('an empty search offers a window that is prefilled with its type and area', async () => {
  await openExplore({ coordinates: OPEN_SEA });
  await press('Kayaking', 'radio');

  await press('Add availability');

  expect(await screen.findByRole('checkbox', { name: 'Kayaking' })).toBeChecked();
  expect(screen.getByLabelText(/^Map of 25 km around/).props.circle.center).toEqual(OPEN_SEA);
});

test('Retry recovers from a failed search', async () => {
  const restoreServer = failRequests(/^GET \/activities/);
  await openExplore();
  await screen.findByText("We couldn't load activities");

  restoreServer();
  await press('Retry');

  expect(await screen.findByText('Dawn Ridge Hike')).toBeOnTheScreen();
});

test('without a Mapbox token the list is shown with a notice, and no map is mounted', async () => {
  await openExplore({}, { map: { isAvailable: false } });
  await screen.findByText('Dawn Ridge Hike');
  expect(screen.getByText(/The map isn't available/)).toBeOnTheScreen();
});

test('the last list is readable after an offline start somewhere else', async () => {
  const { platform } = await openExplore();
  await waitUntilStored('remainingCapacity');
  await goOffline();

  await restartApp({
    platform: { ...platform, location: createFakeLocation({ coordinates: VOSS }) },
  });

  expect(await screen.findByText('Dawn Ridge Hike')).toBeOnTheScreen();
  expect(screen.getByText("You're offline")).toBeOnTheScreen();
});
