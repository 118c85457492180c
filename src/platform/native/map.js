import Mapbox from '@rnmapbox/maps';

import { MapFrame } from '../map/MapFrame';
import { MapboxCanvas } from './MapboxCanvas';

function MapView(props) {
  return <MapFrame {...props} Canvas={MapboxCanvas} />;
}

/**
 * Without a token no Mapbox call is made: on Android even the telemetry setting creates a native
 * map view, which crashes without one.
 *
 * @returns {import('../contract').MapService}
 */
export function createMapService(accessToken) {
  if (accessToken) {
    Mapbox.setAccessToken(accessToken);
    Mapbox.setTelemetryEnabled(false);
  }
  return { isAvailable: Boolean(accessToken), MapView };
}
