/**
 * The root key of every resource. A query appends its parameters, as in
 * `[...queryKeys.activities, 'detail', id]`, so any feature can invalidate another's data by root.
 */
export const queryKeys = {
  activities: ['activities'],
  availability: ['availability'],
  blocks: ['blocks'],
  bookings: ['bookings'],
  companies: ['companies'],
  currencies: ['currencies'],
  dashboard: ['dashboard'],
  demand: ['demand'],
  follows: ['follows'],
  geocode: ['geocode'],
  me: ['me'],
  notifications: ['notifications'],
  proposals: ['proposals'],
  reviews: ['reviews'],
  sessions: ['sessions'],
  statistics: ['statistics'],
};
