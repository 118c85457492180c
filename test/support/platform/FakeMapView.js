import { Pressable, Text, View } from 'react-native';

/**
 * Renders each pin as a button with the test ID `map-pin`. The `map` element exposes the other
 * props, and `fireEvent(map, 'cameraIdle', { center, radiusKm, isUserMove: true })` simulates a pan.
 */
export function FakeMapView({ pins = [], highlightedPinId, onPinPress, ...mapProps }) {
  return (
    <View testID="map" {...mapProps}>
      {pins.map((pin) => (
        <Pressable
          key={pin.id}
          testID="map-pin"
          accessibilityRole="button"
          accessibilityLabel={pin.accessibilityLabel}
          accessibilityState={{ selected: pin.id === highlightedPinId }}
          onPress={() => onPinPress?.(pin.id)}
        >
          <Text>{pin.label}</Text>
        </Pressable>
      ))}
    </View>
  );
}
