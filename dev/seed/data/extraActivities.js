/** Activities in states other than published with sessions. */
const DRAFT_ACTIVITY = {
  title: 'Full Moon Snowshoe Walk',
  status: 'draft',
  type: 'hiking',
  difficulty: 'easy',
  pricePerPerson: '520',
  placeName: 'Fløyen upper station',
  lat: 60.3947,
  lng: 5.3432,
  description: 'An evening loop to Brushytten with no headlamps, just moonlight on the snow.',
};

const ARCHIVED_ACTIVITY = {
  title: 'Midsummer Meadow Picnic',
  type: 'other',
  difficulty: 'easy',
  pricePerPerson: '380',
  placeName: 'Løvstakken, Bergen',
  lat: 60.3605,
  lng: 5.3195,
  description:
    'A short climb to an old summer farm, with local cheese and the longest sunset of the year.',
  photos: ['meadow-evening.jpg'],
};

/** Published last, so that the company's followers are notified. */
const NEW_ACTIVITY = {
  title: 'Row a Wooden Oselvar',
  type: 'other',
  difficulty: 'easy',
  pricePerPerson: '490',
  placeName: 'Osøyro',
  lat: 60.1875,
  lng: 5.4665,
  description:
    'Row the boat that has been built in Os for five hundred years. Three to a boat, with a boatbuilder at the helm and waffles afterwards.',
  photos: ['lake-boats.jpg'],
  schedule: { time: '12:00', durationMin: 150, capacity: 9 },
};

module.exports = { ARCHIVED_ACTIVITY, DRAFT_ACTIVITY, NEW_ACTIVITY };
