import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Card, Field, Icon, ListItem, PickerButton, TextField } from '../../../components/ui';
import { usePlatform } from '../../../platform';
import { radii, spacing } from '../../../theme';
import { TownSearchSheet } from '../../geocode/TownSearchSheet';
import { ACTIVITY_LIMITS } from '../activitySchema';

const LABEL = 'Meeting point';
const MAP_RADIUS_KM = 2;

function PinCard({ framing, placeName, onMove, onSearch }) {
  const { isAvailable, MapView } = usePlatform().map;
  return (
    <Card padding="none" gap="none">
      {isAvailable && (
        <View style={styles.map}>
          <MapView
            hasCenterPin
            accessibilityLabel="Map with the meeting point at its centre"
            camera={{ center: framing.center, radiusKm: MAP_RADIUS_KM }}
            cameraRevision={framing.revision}
            onCameraIdle={({ center, isUserMove }) => isUserMove && onMove(center)}
            style={StyleSheet.absoluteFill}
          />
        </View>
      )}
      <ListItem
        aria-label={`${LABEL}, ${placeName}`}
        accessibilityHint="Searches for another town"
        title={placeName || LABEL}
        subtitle={isAvailable && 'Move the map to adjust the pin'}
        trailing={<Icon name="search" />}
        onPress={onSearch}
      />
    </Card>
  );
}

/**
 * A town search that becomes a map with an adjustable pin, a name and instructions.
 *
 * @param {{ form: import('react-hook-form').UseFormReturn }} props
 */
export function MeetingPointFields({ form: { control, setValue } }) {
  const { field, fieldState } = useController({ control, name: 'point' });
  const placeName = useWatch({ control, name: 'placeName' });
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  // The camera follows searches only. Following the pin would undo the user's zoom on each pan.
  const [framing, setFraming] = useState({ center: field.value, revision: 0 });
  const openSearch = () => setIsSearchOpen(true);

  function selectTown({ name, lat, lng }) {
    setFraming({ center: { lat, lng }, revision: framing.revision + 1 });
    field.onChange({ lat, lng });
    setValue('placeName', name, { shouldDirty: true, shouldValidate: true });
  }

  return (
    <>
      <Field label={LABEL} error={fieldState.error?.message}>
        {field.value ? (
          <PinCard
            framing={framing}
            placeName={placeName}
            onMove={field.onChange}
            onSearch={openSearch}
          />
        ) : (
          <PickerButton
            label={LABEL}
            placeholder="Search for a town"
            icon="search"
            hasError={fieldState.invalid}
            onPress={openSearch}
          />
        )}
      </Field>
      {field.value && (
        <>
          <TextField
            control={control}
            name="placeName"
            label="Place name"
            placeholder="A car park, a pier, a station"
            returnKeyType="next"
          />
          <TextField
            multiline
            control={control}
            name="meetingInstructions"
            isOptional
            label="How to find you"
            placeholder="Look for the green van by the gate"
            maxLength={ACTIVITY_LIMITS.meetingInstructions.maxLength}
          />
        </>
      )}
      <TownSearchSheet
        title="Where do you meet?"
        isOpen={isSearchOpen}
        onSelect={selectTown}
        onClose={() => setIsSearchOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  map: {
    height: 168,
    margin: spacing.sm,
    marginBottom: 0,
    borderRadius: radii.photo,
    overflow: 'hidden',
  },
});
