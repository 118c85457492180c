import {
  Button,
  IconButton,
  showErrorToast,
  useIsLargeText,
  useIsNarrowScreen,
} from '../../../components/ui';
import { openDirections } from '../../../lib/directions';

/** @param {{ destination: import('../../../lib/geo').Point }} props */
export function DirectionsButton({ destination }) {
  const isLargeText = useIsLargeText();
  // At large text sizes the button has a line of its own.
  const isIconOnly = useIsNarrowScreen() && !isLargeText;

  function showDirections() {
    openDirections(destination).catch(() =>
      showErrorToast({ message: "We couldn't open a maps app." }),
    );
  }

  if (isIconOnly) {
    return <IconButton tone="muted" icon="map-pin" label="Directions" onPress={showDirections} />;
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
