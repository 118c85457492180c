/** The two accounts with the richest data. Every seeded account has the same password. */
module.exports = {
  ADVENTURER_EMAIL: 'adventurer@wildweek.test',
  ORGANIZER_EMAIL: 'organizer@wildweek.test',
  TEST_PASSWORD: 'wildweek1',
};
