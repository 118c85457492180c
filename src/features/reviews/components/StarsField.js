import { useController } from 'react-hook-form';

import { Card, Field, StarsInput, Text } from '../../../components/ui';

const STAR_CAPTIONS = ['Tap a star to rate', 'Poor', 'Not great', 'Good', 'Very good', 'Excellent'];

/** Bound to the form's `stars`, which is 0 until one is chosen. */
export function StarsField({ control }) {
  const { field, fieldState } = useController({ control, name: 'stars' });
  return (
    <Field error={fieldState.error?.message}>
      <Card gap="sm">
        <Text variant="section" align="center">
          How was your trip?
        </Text>
        <StarsInput value={field.value} onChange={field.onChange} />
        <Text variant="caption" align="center" aria-live="polite">
          {STAR_CAPTIONS[field.value]}
        </Text>
      </Card>
    </Field>
  );
}
