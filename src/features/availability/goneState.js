import { router } from 'expo-router';

/** The `gone` state of QueryView for a window. */
export const AVAILABILITY_GONE = {
  icon: 'calendar',
  title: 'These free days are gone',
  message: 'They have passed or were deleted.',
  actions: [{ label: 'Open calendar', onPress: () => router.dismissTo('/calendar') }],
};
