import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** @param {import('../contract').SharedFile} file */
export async function shareFile({ fileName, mimeType, content }) {
  // A name can hold a user's text, in which a slash would select a directory.
  const file = new File(Paths.cache, fileName.replace(/[/\\:*?"<>|%#]/g, '-'));
  file.create({ overwrite: true });
  file.write(content);
  await shareAsync(file.uri, { mimeType });
}
