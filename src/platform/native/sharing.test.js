import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { deleteSharedFiles, shareFile } from './sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

function getSharedFile() {
  return new File(shareAsync.mock.lastCall[0]);
}

test('the shared file holds the latest content', async () => {
  await shareFile({ fileName: 'roster.csv', mimeType: 'text/csv', content: 'old' });
  await shareFile({ fileName: 'roster.csv', mimeType: 'text/csv', content: 'Ana Pérez' });

  expect(await getSharedFile().text()).toBe('Ana Pérez');
});

test('a slash in the file name does not select a directory', async () => {
  await shareFile({ fileName: 'hike/swim.csv', mimeType: 'text/csv', content: '' });

  expect(getSharedFile().name).toBe('hike-swim.csv');
});

test('deleteSharedFiles removes a shared file', async () => {
  await shareFile({ fileName: 'roster.csv', mimeType: 'text/csv', content: 'Ana Pérez' });

  deleteSharedFiles();

  expect(getSharedFile().exists).toBe(false);
});
