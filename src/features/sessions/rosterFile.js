import { formatCsv } from '../../lib/csv';
import { multiplyPrice } from '../../lib/money';

const HEADER_ROW = ['Name', 'Places', 'Phone', 'Note', 'Total', 'Currency'];
// File systems allow 255 bytes in a name, and a character can take four.
const MAX_TITLE_LENGTH = 50;

function buildBookingRow({ displayName, participants, phone, note, pricePerPerson, currency }) {
  const total = Number(multiplyPrice(pricePerPerson, participants));
  return [displayName, participants, phone, note, total, currency];
}

/**
 * The roster as a CSV file whose Places column adds up to the session's booked places.
 *
 * @param {import('./api').SessionWithRoster} session
 * @returns {import('../../platform/contract').SharedFile}
 */
export function buildRosterFile({ activityTitle, localStart, roster, walkInCount }) {
  const rows = [HEADER_ROW, ...roster.map(buildBookingRow)];
  if (walkInCount > 0) rows.push(['Walk-in guests', walkInCount, null, null, null, null]);
  const title = [...activityTitle].slice(0, MAX_TITLE_LENGTH).join('');
  const start = localStart.replace('T', ' ').replace(':', '');
  return { fileName: `${title} ${start}.csv`, mimeType: 'text/csv', content: formatCsv(rows) };
}
