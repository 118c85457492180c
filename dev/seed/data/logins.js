// The two accounts with the richest data. Every seeded account has the same password.
const ADVENTURER_EMAIL = 'adventurer@wildweek.test';
const ORGANIZER_EMAIL = 'organizer@wildweek.test';
const TEST_PASSWORD = 'wildweek1';

module.exports = { ADVENTURER_EMAIL, ORGANIZER_EMAIL, TEST_PASSWORD };
