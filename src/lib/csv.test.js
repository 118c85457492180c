import { getLocales } from 'expo-localization';

import { formatCsv } from './csv';

jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));

function formatRow(...row) {
  return formatCsv([row]).trim();
}

beforeEach(() => {
  getLocales.mockReturnValue([{ decimalSeparator: '.' }]);
});

test('the file starts with a byte order mark and ends each row with CRLF', () => {
  expect(formatCsv([['Åse'], ['Łukasz']])).toBe('\uFEFF"Åse"\r\n"Łukasz"\r\n');
});

test.each(['=1+1', '+47 912 34 567', '-2+3', '@SUM(A1)', '\t=1+1', '004791234567', '1/2'])(
  '%j stays text',
  (text) => {
    expect(formatRow(text)).toBe(`"'${text}"`);
  },
);

test('quotes, delimiters and line breaks stay inside their cell', () => {
  expect(formatRow('Ana "Bo",\nBerg', null, 2)).toBe('"Ana ""Bo"",\nBerg",,2');
});

test('a locale with a decimal comma gets semicolons between cells', () => {
  getLocales.mockReturnValue([{ decimalSeparator: ',' }]);

  expect(formatRow('Ana', 8.5)).toBe('"Ana";8,5');
});
