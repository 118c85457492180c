import { parseApiUrl } from './apiUrl';

test.each([undefined, '', 'api.example.com'])(
  'the app refuses to start with the address %p',
  (value) => {
    expect(() => parseApiUrl(value)).toThrow('EXPO_PUBLIC_API_URL');
  },
);

test('spaces and a trailing slash are removed', () => {
  expect(parseApiUrl(' https://api.example.com/ ')).toBe('https://api.example.com');
});
