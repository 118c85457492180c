import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

// A file outlives its share sheet, because the receiving app may read it later.
function getSharedDirectory() {
  return new Directory(Paths.cache, 'shared');
}

/** @param {import('../contract').SharedFile} file */
export async function shareFile({ fileName, mimeType, content }) {
  const directory = getSharedDirectory();
  directory.create({ idempotent: true });
  // A name can hold a user's text, in which a slash would select a directory.
  const file = new File(directory, fileName.replace(/[/\\:*?"<>|%#]/g, '-'));
  file.create({ overwrite: true });
  file.write(content);
  await shareAsync(file.uri, { mimeType });
}

export function deleteSharedFiles() {
  const directory = getSharedDirectory();
  if (directory.exists) directory.delete();
}
