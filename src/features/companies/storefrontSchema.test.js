import { getLocales } from 'expo-localization';

import { getStorefrontDefaults, storefrontSchema } from './storefrontSchema';

jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));

const NEW_COMPANY = { name: 'Ridge Trails Co', about: '', contactEmail: null, currency: null };
const VALUES = { name: 'Ridge Trails Co', about: '', contactEmail: '', currency: 'NOK' };

const getFirstMessage = (changes) =>
  storefrontSchema.safeParse({ ...VALUES, ...changes }).error.issues[0].message;

test("a new company starts with the currency of the phone's region", () => {
  getLocales.mockReturnValue([{ currencyCode: 'NOK' }]);

  expect(getStorefrontDefaults(NEW_COMPANY).currency).toBe('NOK');
});

test("a chosen currency outranks the phone's region", () => {
  getLocales.mockReturnValue([{ currencyCode: 'NOK' }]);

  expect(getStorefrontDefaults({ ...NEW_COMPANY, currency: 'EUR' }).currency).toBe('EUR');
});

test('the currency must be chosen when the phone reports none', () => {
  getLocales.mockReturnValue([{ currencyCode: null }]);

  expect(getFirstMessage(getStorefrontDefaults(NEW_COMPANY))).toBe(
    'Choose the currency of your prices.',
  );
});

test('a blank contact email is sent as null', () => {
  expect(storefrontSchema.parse({ ...VALUES, contactEmail: ' ' }).contactEmail).toBeNull();
});

test('a malformed contact email is refused', () => {
  expect(getFirstMessage({ contactEmail: 'ridge.example' })).toBe(
    'Enter an email like name@example.com.',
  );
});
