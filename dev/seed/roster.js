const CONTACTS = [
  { phone: '+47 912 34 567', note: 'We have our own headlamps. One of us has a nut allergy.' },
  { phone: '+49 151 2345 6789' },
  { note: 'Arriving on the first bus, so we may be five minutes late.' },
];
const ANNOUNCEMENT_TEXT =
  'Frost is forecast on the summit, so bring gloves and a hat. We have hot drinks for everyone.';

/** Gives the first `bookings` a phone number or a note, and sends their session an announcement. */
async function seedRoster(organizer, bookings) {
  for (const [index, { id, account }] of bookings.slice(0, CONTACTS.length).entries()) {
    await account.api.put(`/bookings/${id}/contact`, CONTACTS[index]);
  }
  const path = `/sessions/${bookings[0].sessionId}/announcements`;
  await organizer.api.post(path, { text: ANNOUNCEMENT_TEXT });
}

module.exports = { seedRoster };
