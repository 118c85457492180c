import { router } from 'expo-router';

/** The `gone` state of QueryView for a window. */
export const AVAILABILITY_GONE = {
  icon: 'calendar',
  title: 'This availability is gone',
  message: 'Its days have passed, or it was deleted.',
  actions: [{ label: 'Open calendar', onPress: () => router.dismissTo('/calendar') }],
};
