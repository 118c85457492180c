import { useEffect, useEffectEvent } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { computeRadiusKm, computeZoom, toCoordinates, toPosition } from './geometry';

const ANIMATION_DURATION_MS = 500;
const FRAME_MARGIN = 12;
const MINIMUM_RADIUS_POINTS = 40;

function computeRadiusPoints({ width, height }, { top, right, bottom, left }) {
  const diameter = Math.min(width - left - right, height - top - bottom);
  return Math.max(diameter / 2 - FRAME_MARGIN, MINIMUM_RADIUS_POINTS);
}

/**
 * Translates between the camera props of `MapView` and a map library's centre and zoom.
 *
 * @param {import('../contract').MapViewProps & { size: { width: number, height: number } }} props
 * @param {(target: { center: number[], zoom: number, padding: object, duration: number }) => void} moveCamera
 */
export function useMapCamera({ camera, cameraRevision, padding, onCameraIdle, size }, moveCamera) {
  const duration = useReducedMotion() ? 0 : ANIMATION_DURATION_MS;
  const edgePadding = { top: 0, right: 0, bottom: 0, left: 0, ...padding };
  const radiusPoints = computeRadiusPoints(size, edgePadding);
  const target = {
    center: toPosition(camera.center),
    zoom: computeZoom(camera, radiusPoints),
    padding: edgePadding,
  };

  const frameCamera = useEffectEvent(() => moveCamera({ ...target, duration }));
  useEffect(() => {
    frameCamera();
  }, [camera.center.lat, camera.center.lng, camera.radiusKm, cameraRevision, size.width]);

  function reportIdle({ position, zoom, isUserMove }) {
    const center = toCoordinates(position);
    const radiusKm = computeRadiusKm({ center, zoom }, radiusPoints);
    onCameraIdle?.({ center, radiusKm, isUserMove });
  }

  return { target, duration, reportIdle };
}
