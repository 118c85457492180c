import { Redirect } from 'expo-router';

import { useAuthStore } from '../../../api/authStore';
import { TABS_BY_ROLE } from '../tabs';

function selectStartHref({ role, hasLoggedIn }) {
  if (role) return `/${TABS_BY_ROLE[role][0].name}`;
  return hasLoggedIn ? '/login' : '/onboarding';
}

export function IndexRedirect() {
  return <Redirect href={useAuthStore(selectStartHref)} />;
}
