import { Button, showErrorToast } from '../../../components/ui';
import { openDirections } from '../../../lib/directions';

/** @param {{ destination: import('../../../lib/geo').Point }} props */
export function DirectionsButton({ destination }) {
  function showDirections() {
    openDirections(destination).catch(() =>
      showErrorToast({ message: "We couldn't open a maps app." }),
    );
  }

  return (
    <Button
      variant="muted"
      size="small"
      icon="map-pin"
      label="Directions"
      onPress={showDirections}
    />
  );
}
