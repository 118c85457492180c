/** What users call each type of content that can be reported. */
export const CONTENT_LABELS = {
  activity: 'activity',
  company: 'organizer',
  review: 'review',
  reply: 'reply',
};
