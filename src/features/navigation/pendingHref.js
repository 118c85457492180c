import { router } from 'expo-router';
import { useEffect } from 'react';
import { Linking } from 'react-native';

import { useAuthStore } from '../../api/authStore';

const APP_LINK_PATTERN = /^wildweek:\/{2,3}([^/].*)$/;

let pendingHref = null;

/** Sets the screen that opens after the next login. */
export function setPendingHref(href) {
  pendingHref = href;
}

function rememberGuestLink(url) {
  const path = url?.match(APP_LINK_PATTERN)?.[1];
  if (path && !useAuthStore.getState().token) setPendingHref(`/${path}`);
}

/** Remembers a deep link that the guards turn away because nobody is logged in. */
export function useRememberGuestLinks() {
  useEffect(() => {
    Linking.getInitialURL().then(rememberGuestLink);
    const subscription = Linking.addEventListener('url', ({ url }) => rememberGuestLink(url));
    return () => {
      subscription.remove();
      setPendingHref(null);
    };
  }, []);
}

/** Opens the pending screen once. The guards still decide whether this role may see it. */
export function useOpenPendingHref() {
  useEffect(() => {
    if (pendingHref) router.navigate(pendingHref);
    setPendingHref(null);
  }, []);
}
