const BERGEN = { lat: 60.3913, lng: 5.3221 };

/**
 * @param {object} [options]
 * @param {import('../../../src/platform/contract').LocationResult['status']} [options.status]
 *   `undetermined` becomes `found` once the app prompts.
 * @param {import('../../../src/platform/contract').Coordinates} [options.coordinates]
 */
export function createFakeLocation({ status = 'found', coordinates = BERGEN } = {}) {
  let currentStatus = status;
  return {
    getCurrentLocation: jest.fn(async ({ canPrompt }) => {
      if (canPrompt && currentStatus === 'undetermined') currentStatus = 'found';
      return currentStatus === 'found'
        ? { status: 'found', coordinates }
        : { status: currentStatus };
    }),
    openSettings: jest.fn(async () => {}),
  };
}
