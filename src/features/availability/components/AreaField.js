import { useState } from 'react';
import { useController } from 'react-hook-form';

import { Card, Column, Field, PickerButton, SegmentedControl } from '../../../components/ui';
import { usePlatform } from '../../../platform';
import { RADIUS_OPTIONS } from '../../geocode/radius';
import { TownSearchSheet } from '../../geocode/TownSearchSheet';
import { AreaMap } from './AreaMap';

/** The form's `center` and `radiusKm`. */
export function AreaField({ control }) {
  const { map } = usePlatform();
  const { field: center, fieldState } = useController({ control, name: 'center' });
  const { field: radius } = useController({ control, name: 'radiusKm' });
  const [isSearchOpen, setIsSearchOpen] = useState(false);

  return (
    <Column gap="sm">
      <Field label="Where" error={fieldState.error?.message}>
        <PickerButton
          label="Where"
          icon="search"
          text={center.value?.placeName}
          placeholder="Town or current location"
          hasError={fieldState.invalid}
          onPress={() => setIsSearchOpen(true)}
        />
      </Field>
      <SegmentedControl
        label="How far you would travel"
        options={RADIUS_OPTIONS}
        value={radius.value}
        onChange={radius.onChange}
      />
      {center.value && map.isAvailable && (
        <Card padding="sm">
          <AreaMap area={{ ...center.value, radiusKm: radius.value }} />
        </Card>
      )}
      <TownSearchSheet
        title="Where will you be?"
        isOpen={isSearchOpen}
        onClose={() => setIsSearchOpen(false)}
        onSelect={({ name, lat, lng }) => center.onChange({ lat, lng, placeName: name })}
      />
    </Column>
  );
}
