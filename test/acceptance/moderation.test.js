import { screen, waitFor } from '@testing-library/react-native';

import { backend } from '../support/backend';
import {
  completeSession,
  createBookingFixture,
  publishActivity,
  registerAdventurer,
  registerOrganizer,
} from '../support/builders';
import { fillFields, press } from '../support/interactions';
import { failRequests } from '../support/network';
import { renderApp } from '../support/renderApp';

const REVIEW_TEXT = 'We started an hour late.';
const REPLY_TEXT = 'Sorry, the ferry was delayed.';

async function createReviewedBooking() {
  const fixture = await createBookingFixture();
  await completeSession(fixture.session);
  const request = { bookingId: fixture.booking.id, stars: 2, text: REVIEW_TEXT };
  const review = await fixture.adventurer.api.post('/reviews', request);
  return { ...fixture, review, reviewsPath: `/activities/${fixture.activity.id}/reviews` };
}

async function createAnsweredReview() {
  const fixture = await createReviewedBooking();
  await fixture.organizer.api.put(`/reviews/${fixture.review.id}/reply`, { text: REPLY_TEXT });
  return fixture;
}

async function openActivityMenu() {
  const { adventurer, activity } = await createBookingFixture();
  await renderApp({ account: adventurer, path: `/activities/${activity.id}` });
  await press('Report or block');
  return { adventurer, activity };
}

test("an Organizer's reply shows under the review", async () => {
  const { organizer, reviewsPath } = await createReviewedBooking();
  await renderApp({ account: organizer, path: reviewsPath });

  await press('Reply');
  await fillFields({ 'Your reply': REPLY_TEXT });
  await press('Post reply');

  expect(await screen.findByText('Reply from Ridge Trails Co')).toBeOnTheScreen();
  expect(screen.getByText(REPLY_TEXT)).toBeOnTheScreen();
});

test('deleting a reply keeps the review', async () => {
  const { organizer, reviewsPath } = await createAnsweredReview();
  await renderApp({ account: organizer, path: reviewsPath });

  await press('Edit reply');
  await press('Delete reply');
  await press('Delete');

  await screen.findByRole('button', { name: 'Reply' });
  expect(screen.getByText(REVIEW_TEXT)).toBeOnTheScreen();
  expect(screen.queryByText(REPLY_TEXT)).toBeNull();
});

test('the notification of a reply opens the reply', async () => {
  const { adventurer } = await createAnsweredReview();
  await renderApp({ account: adventurer, path: '/notifications' });

  await press(/A reply to your review/);

  expect(await screen.findByText(REPLY_TEXT)).toBeOnTheScreen();
});

test("a review's author can report its reply", async () => {
  const { adventurer, review } = await createAnsweredReview();
  await renderApp({ account: adventurer, path: `/reviews/${review.id}` });

  await press(/Report the reply/);
  await press(/Unsafe or illegal/, 'radio');
  await press('Send report');

  await screen.findByText(/Thanks for telling us/);
  const sql = 'SELECT target_type FROM reports WHERE target_id = $1';
  expect(await backend.runQuery(sql, [review.id])).toEqual([{ target_type: 'review' }]);
});

test('a report is stored with its reason and details', async () => {
  const { activity } = await openActivityMenu();

  await press(/Report this activity/);
  await press(/Unsafe or illegal/, 'radio');
  await fillFields({ Details: 'No helmets.' });
  await press('Send report');

  await screen.findByText(/Thanks for telling us/);
  const sql = 'SELECT reason, details FROM reports WHERE target_id = $1';
  expect(await backend.runQuery(sql, [activity.id])).toEqual([
    { reason: 'unsafe', details: 'No helmets.' },
  ]);
});

test('a report that fails to send keeps its details', async () => {
  failRequests('POST /reports');
  await openActivityMenu();
  await press(/Report this activity/);
  await press(/Something else/, 'radio');
  await fillFields({ Details: 'No helmets.' });

  await press('Send report');

  expect(await screen.findByText(/Something went wrong/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('No helmets.')).toBeOnTheScreen();
});

test("blocking an author removes their review from the blocker's list", async () => {
  const { reviewsPath } = await createReviewedBooking();
  await renderApp({ account: await registerAdventurer(), path: reviewsPath });

  await press('Report or block Maya Keller');
  await press(/Block Maya Keller/);
  await press('Block');

  await waitFor(() => expect(screen.queryByText(REVIEW_TEXT)).toBeNull());
  expect(screen.getByText(/all by people you've blocked/)).toBeOnTheScreen();
});

test('a company that was blocked from its activity can be unblocked in Settings', async () => {
  const { adventurer } = await openActivityMenu();
  await press(/Block Ridge Trails Co/);
  await press('Block');
  await screen.findByText(/undo this in Settings/);

  await renderApp({ account: adventurer, path: '/settings' });
  await press(/Blocked/);
  await press('Unblock Ridge Trails Co');

  expect(await screen.findByText("You haven't blocked anyone")).toBeOnTheScreen();
});

test('the owner of a hidden activity is told so and is not offered to publish it', async () => {
  const organizer = await registerOrganizer();
  const activity = await publishActivity(organizer);
  await backend.runCommand(['moderate', 'hide', 'activity', activity.id]);

  await renderApp({ account: organizer, path: `/listings/${activity.id}` });

  expect(await screen.findByText('Hidden by Wildweek')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Publish again' })).toBeNull();
});

test('a guest can read the terms from Register', async () => {
  await renderApp({ path: '/register' });

  await press('Terms of use', 'link');

  expect(await screen.findByText('No tolerance for abuse')).toBeOnTheScreen();
});
