import { displayNameSchema, emailSchema, passwordSchema } from './schemas';

const getMessage = (schema, value) => schema.safeParse(value).error?.issues[0].message;

test.each([
  ['abc1', 'Use at least 8 characters.'],
  ['12345678', 'Include at least one letter.'],
  ['abcdefgh', 'Include at least one digit.'],
  [`a1${'é'.repeat(36)}`, 'Use at most 71 characters, or fewer with accents or emoji.'],
  ['пароль123', undefined],
])('the password %s gives the error: %s', (password, expectedMessage) => {
  expect(getMessage(passwordSchema, password)).toBe(expectedMessage);
});

test('an email is trimmed', () => {
  expect(emailSchema.parse(' Ana@Example.com ')).toBe('Ana@Example.com');
});

test('a name of spaces counts as empty', () => {
  expect(getMessage(displayNameSchema, '  ')).toBe('Enter your name.');
});

test('a name is measured in code points', () => {
  expect(getMessage(displayNameSchema, '🏔'.repeat(60))).toBeUndefined();
  expect(getMessage(displayNameSchema, '🏔'.repeat(61))).toBe('Use at most 60 characters.');
});
