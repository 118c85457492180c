const REPLY_TEXT =
  'Thank you for coming along! We passed your words on to the guides, and hope to see you on the mountain again.';

/** Adds a reply, two open reports and a block. Returns the test Adventurer's answered review. */
async function seedModeration({ adventurer, community, organizer, companies }) {
  const { companyId } = organizer.user;
  const { items: reviews } = await organizer.api.get(`/companies/${companyId}/reviews`);
  const answeredReview = reviews.find(({ userId }) => userId === adventurer.user.id);
  await organizer.api.put(`/reviews/${answeredReview.id}/reply`, { text: REPLY_TEXT });

  const reportedReview = reviews.findLast(({ userId }) => userId !== adventurer.user.id);
  const reviewTarget = { targetType: 'review', targetId: reportedReview.id };
  await adventurer.api.post('/blocks', reviewTarget);
  await adventurer.api.post('/reports', { ...reviewTarget, reason: 'spam' });
  await community[0].api.post('/reports', {
    targetType: 'activity',
    targetId: companies.at(-1).activities[0].id,
    reason: 'misleading',
    details: 'The photos show a different place.',
  });
  return answeredReview;
}

module.exports = { seedModeration };
