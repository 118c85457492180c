const { createBooking, createSession } = require('./sessions');

function joinWaitlist(account, session, participants) {
  return account.api.post('/waitlist', { sessionId: session.id, participants });
}

/** Puts two parties on the waitlist of `fullSession`, and the test Adventurer on another one. */
async function seedWaitlists({ adventurer, community, getActivity }, fullSession) {
  await joinWaitlist(community[0], fullSession, 2);
  await joinWaitlist(community[1], fullSession, 3);

  const overrides = { time: '13:00', capacity: 4 };
  const session = await createSession(getActivity('Morning Mist Kayak'), 9, overrides);
  await createBooking(community[0], session, 4);
  await joinWaitlist(adventurer, session, 2);
}

module.exports = { seedWaitlists };
