import { useEffect } from 'react';
import { useFormState } from 'react-hook-form';
import { AccessibilityInfo, Platform } from 'react-native';

import { Notice } from '../Notice';

/**
 * Shows a form's `root` error, which belongs to no field. FormScreen includes it.
 *
 * @param {{ control: import('react-hook-form').Control }} props
 */
export function FormError({ control }) {
  const message = useFormState({ control }).errors.root?.message;

  // iOS has no live regions.
  useEffect(() => {
    if (message && Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return message ? <Notice tone="danger" message={message} /> : null;
}
