import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { backend } from '../support/backend';
import { publishActivity, registerAdventurer, registerOrganizer } from '../support/builders';
import { failRequests } from '../support/network';
import { renderApp } from '../support/renderApp';

const ACTIVITY_COUNT = 500;
// The row height that mockNativeModules.js reports to FlashList.
const ROW_HEIGHT = 80;

let account;

/** Copies one activity by SQL. "Hike 1" is the nearest to Bergen, and each next one 11 m further. */
beforeAll(async () => {
  account = await registerAdventurer();
  const template = await publishActivity(await registerOrganizer());
  await backend.runQuery(
    `WITH copies AS (
       INSERT INTO activities (company_id, title, type, description, difficulty, price_per_person,
                               currency, lat, lng, place_name, time_zone, status)
       SELECT company_id, 'Hike ' || number, type, description, difficulty, price_per_person,
              currency, lat + number * 0.0001, lng, place_name, time_zone, status
       FROM activities CROSS JOIN generate_series(1, $2) AS number WHERE id = $1
       RETURNING id, company_id
     )
     INSERT INTO sessions (activity_id, company_id, starts_at, duration_min, capacity)
     SELECT id, company_id, now() + interval '3 days', 60, 4 FROM copies`,
    [template.id, ACTIVITY_COUNT],
  );
});

async function scrollToRow(rowIndex) {
  await screen.findByText('Hike 1');
  await fireEventAsync.scroll(screen.getByTestId('explore-results'), {
    nativeEvent: {
      contentOffset: { x: 0, y: rowIndex * ROW_HEIGHT },
      contentSize: { width: 390, height: ACTIVITY_COUNT * ROW_HEIGHT },
      layoutMeasurement: { width: 390, height: 4000 },
    },
  });
}

test('the map shows all 500 matches', async () => {
  await renderApp({ account });

  await waitFor(() => expect(screen.getAllByTestId('map-pin')).toHaveLength(ACTIVITY_COUNT));
});

test('a failed request for the pins is reported above the list', async () => {
  failRequests('GET /activities/pins');

  await renderApp({ account });

  expect(await screen.findByText("We couldn't load every pin")).toBeOnTheScreen();
});

test('scrolling past the first 50 results shows the next page', async () => {
  await renderApp({ account });

  await scrollToRow(50);

  expect(await screen.findByText('Hike 75')).toBeOnTheScreen();
});

test('scrolling the list highlights the pin of the new top card', async () => {
  await renderApp({ account });

  await scrollToRow(6);

  await waitFor(() => expect(screen.getByLabelText('Hike 7, €45')).toBeSelected());
});
