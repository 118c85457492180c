import { getLocales } from 'expo-localization';

// Without it, Excel reads the file in a legacy encoding and garbles accents.
const BYTE_ORDER_MARK = '\uFEFF';
const FORMULA_PATTERN = /^\s*[=+\-@]/;
const NUMBER_OR_DATE_PATTERN = /^[\d\s().,:/-]+$/;

/** A leading apostrophe stops a spreadsheet from running `=1+1` or dropping the zeros of `0047`. */
function formatText(text) {
  const isAmbiguous = FORMULA_PATTERN.test(text) || NUMBER_OR_DATE_PATTERN.test(text);
  return `"${isAmbiguous ? "'" : ''}${text.replaceAll('"', '""')}"`;
}

function formatCell(value, decimalSeparator) {
  if (typeof value === 'number') return String(value).replace('.', decimalSeparator);
  return value ? formatText(value) : '';
}

/**
 * Formats rows for a spreadsheet in the phone's locale, which expects semicolons between cells
 * wherever the decimal separator is a comma. Strings stay text and numbers stay numbers.
 *
 * @param {(string | number | null)[][]} rows
 */
export function formatCsv(rows) {
  const hasDecimalComma = getLocales()[0].decimalSeparator === ',';
  const [delimiter, decimalSeparator] = hasDecimalComma ? [';', ','] : [',', '.'];
  const lines = rows.map((row) =>
    row.map((value) => formatCell(value, decimalSeparator)).join(delimiter),
  );
  return `${BYTE_ORDER_MARK}${lines.join('\r\n')}\r\n`;
}
