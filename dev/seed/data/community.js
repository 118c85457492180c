/** The Adventurers who fill rosters, write reviews and create demand. */
const ADVENTURER_NAMES = [
  'Jonas Lind',
  'Ana Pérez',
  'Sofie Nygård',
  'Liam O’Connor',
  'Yuki Tanaka',
  'Amara Okafor',
  'Henrik Dahl',
  'Chloé Martin',
  'Piotr Kowalski',
  'Nora Eide',
  'Mateo Rossi',
  'Priya Nair',
  'Oskar Strand',
  'Leila Haddad',
];

/** Worded to fit any activity. */
const REVIEWS = [
  {
    stars: 5,
    text: 'The best day of our week in Bergen. Small group, a relaxed pace and a guide who knows every corner.',
  },
  {
    stars: 5,
    text: 'I came alone and left with three new friends. Everything was ready when we arrived.',
  },
  { stars: 4, text: 'Beautiful, even in the rain. Bring one more layer than you think you need.' },
  { stars: 5, text: 'I was nervous as a beginner, but never felt rushed. Already booked again.' },
  { stars: 5, text: 'I have lived here for ten years and had never seen this spot.' },
  { stars: 5, text: '' },
  { stars: 4, text: 'Well organised and good value. The meeting point took a moment to find.' },
  {
    stars: 5,
    text: 'Our guide changed the plan when the wind picked up, and it turned out better than the original.',
  },
  { stars: 5, text: 'Safe, friendly and great fun. Our teenagers forgot about their phones.' },
  { stars: 3, text: 'Lovely surroundings, though we started late and the end felt hurried.' },
  { stars: 5, text: 'Worth the early alarm. The coffee break alone deserves five stars.' },
];

const BERGEN = { placeName: 'Bergen', lat: 60.39, lng: 5.32, radiusKm: 25 };
const VOSS = { placeName: 'Voss', lat: 60.63, lng: 6.42, radiusKm: 50 };
const STORD = { placeName: 'Leirvik', lat: 59.78, lng: 5.5, radiusKm: 25 };
const ODDA = { placeName: 'Odda', lat: 60.07, lng: 6.55, radiusKm: 50 };

/**
 * Each row becomes `adventurerCount` windows around the weekend `weekOffset` weeks from this one.
 * Regular sessions end before week 3, so later demand is uncovered.
 */
const DEMAND = [
  { area: BERGEN, types: ['hiking'], weekOffset: 1, adventurerCount: 11 },
  { area: VOSS, types: ['climbing'], weekOffset: 1, adventurerCount: 5 },
  { area: STORD, types: ['kayaking'], weekOffset: 2, adventurerCount: 4 },
  { area: ODDA, types: ['hiking'], weekOffset: 2, adventurerCount: 7 },
  { area: BERGEN, types: ['kayaking'], weekOffset: 3, adventurerCount: 14 },
  { area: BERGEN, types: ['hiking'], weekOffset: 3, adventurerCount: 8 },
  { area: BERGEN, types: ['camping', 'wildlife'], weekOffset: 4, adventurerCount: 5 },
  { area: VOSS, types: ['skiing'], weekOffset: 5, adventurerCount: 9 },
  { area: BERGEN, types: ['cycling'], weekOffset: 6, adventurerCount: 3 },
];

module.exports = { ADVENTURER_NAMES, BERGEN, DEMAND, REVIEWS, VOSS };
