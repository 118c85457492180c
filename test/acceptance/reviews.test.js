import { screen } from '@testing-library/react-native';

import { completeSession, createBookingFixture } from '../support/builders';
import { fillFields, press } from '../support/interactions';
import { failRequests, getRequests } from '../support/network';
import { renderApp } from '../support/renderApp';

const REVIEW_TEXT = 'The sunrise was worth the early alarm.';

async function createCompletedBooking() {
  const fixture = await createBookingFixture();
  await completeSession(fixture.session);
  return fixture;
}

async function openOwnReview() {
  const { adventurer, booking } = await createCompletedBooking();
  await adventurer.api.post('/reviews', { bookingId: booking.id, stars: 5, text: REVIEW_TEXT });
  await renderApp({ account: adventurer, path: '/profile' });
  await press('My Reviews', 'radio');
  await press(/Dawn Ridge Hike/);
  await screen.findByDisplayValue(REVIEW_TEXT);
  return adventurer;
}

async function openReviewForm() {
  const { adventurer, booking } = await createCompletedBooking();
  await renderApp({ account: adventurer, path: `/bookings/${booking.id}/review` });
}

test('check 9: a review shows under My Reviews and on the company, and is offered once', async () => {
  const { adventurer, organizer } = await createCompletedBooking();
  await renderApp({ account: adventurer, path: '/profile' });

  await press('Write review');
  await press('5 stars', 'radio');
  await fillFields({ 'Your review': REVIEW_TEXT });
  await press('Post review');

  await screen.findByText('1 trip · 1 review · following 0');
  await screen.findByRole('img', { name: '5 of 5 stars' });
  expect(screen.queryByRole('button', { name: 'Write review' })).toBeNull();
  await press('My Reviews', 'radio');
  expect(await screen.findByText(REVIEW_TEXT)).toBeOnTheScreen();

  await renderApp({ account: adventurer, path: `/companies/${organizer.user.companyId}` });
  expect(await screen.findByText(REVIEW_TEXT)).toBeOnTheScreen();
  expect(await screen.findAllByLabelText('Rated 5.0, 1 review')).not.toHaveLength(0);
});

test('an edited review shows its new stars and keeps its text', async () => {
  await openOwnReview();

  await press('3 stars', 'radio');
  await press('Save changes');

  expect(await screen.findByRole('img', { name: '3 of 5 stars' })).toBeOnTheScreen();
  expect(screen.getByText(REVIEW_TEXT)).toBeOnTheScreen();
});

test('a review is deleted only after a confirmation', async () => {
  const adventurer = await openOwnReview();

  await press('Delete review');
  expect(getRequests(/^DELETE \/reviews/)).toHaveLength(0);
  await press('Delete');

  expect(await screen.findByText('No reviews yet')).toBeOnTheScreen();
  expect((await adventurer.api.get('/me/reviews')).items).toEqual([]);
});

test('a review without stars is not sent', async () => {
  await openReviewForm();

  await press('Post review');

  expect(await screen.findByText('Choose 1 to 5 stars.')).toBeOnTheScreen();
  expect(getRequests('POST /reviews')).toHaveLength(0);
});

test('a review that fails to post keeps its text', async () => {
  failRequests('POST /reviews');
  await openReviewForm();
  await press('4 stars', 'radio');
  await fillFields({ 'Your review': REVIEW_TEXT });

  await press('Post review');

  expect(await screen.findByText(/Something went wrong/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue(REVIEW_TEXT)).toBeOnTheScreen();
});
