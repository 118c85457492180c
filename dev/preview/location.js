// The seed data and the preview's coastline are around Bergen.
const BERGEN = { lat: 60.3913, lng: 5.3221 };

/** @param {string} initialStatus A `LocationResult` status, or `pending` for a fix that never comes. */
export function createLocation(initialStatus) {
  let status = initialStatus;

  async function getCurrentLocation({ canPrompt }) {
    if (status === 'pending') return new Promise(() => {});
    if (canPrompt && status === 'undetermined') status = 'found';
    return status === 'found' ? { status, coordinates: BERGEN } : { status };
  }

  return {
    getCurrentLocation,
    openSettings: async () => {
      status = 'found';
    },
  };
}
