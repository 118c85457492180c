export { AuthenticatedLayout as default } from '../../src/features/navigation/layouts/AuthenticatedLayout';

// A screen opened by a deep link gets the tabs beneath it, so that Back stays in the app.
export const unstable_settings = { anchor: '(tabs)' };
