/** Downloads the file, since a desktop browser has no share sheet. */
export async function shareFile({ fileName, mimeType, content }) {
  const link = document.createElement('a');
  link.href = `data:${mimeType};charset=utf-8,${encodeURIComponent(content)}`;
  link.download = fileName;
  link.click();
}

/** Logs to the browser console the event that a phone would offer to save. */
export async function addCalendarEvent({ title, start, location }) {
  console.info(`Calendar event: ${title} at ${location}, ${start.toISOString()}`);
}
