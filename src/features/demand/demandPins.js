import { getDistanceKm } from '../../lib/geo';
import { getPinIcon } from '../activities/activityTypes';
import { formatDemandTitle } from './demandText';

const FRAMED_RADIUS_KM = 150;
const MIN_CAMERA_RADIUS_KM = 25;
const CAMERA_MARGIN_RATIO = 1.3;

const getMidpoint = (values) => (Math.min(...values) + Math.max(...values)) / 2;

/** One pin for each area, on its town, showing the area's first cell of the ranked `cells`. */
export function buildDemandPins(cells) {
  const isFirstOfArea = (cell) => cells.find(({ areaCell }) => areaCell === cell.areaCell) === cell;
  return cells.filter(isFirstOfArea).map(({ areaCell, town, type, adventurerCount }) => ({
    id: areaCell,
    lat: town.lat,
    lng: town.lng,
    icon: getPinIcon(type),
    label: String(adventurerCount),
    accessibilityLabel: `${formatDemandTitle(type, town.name)}, ${adventurerCount} adventurers`,
  }));
}

/** Frames the first pin and those around it. Longitudes are relative to it, to cross ±180°. */
export function framePins(pins) {
  const [first] = pins;
  const framedPins = pins.filter((pin) => getDistanceKm(first, pin) <= FRAMED_RADIUS_KM);
  const getLngOffset = ({ lng }) => ((lng - first.lng + 540) % 360) - 180;
  const center = {
    lat: getMidpoint(framedPins.map(({ lat }) => lat)),
    lng: first.lng + getMidpoint(framedPins.map(getLngOffset)),
  };
  const radiusKm = Math.max(...framedPins.map((pin) => getDistanceKm(center, pin)));
  return { center, radiusKm: Math.max(MIN_CAMERA_RADIUS_KM, radiusKm * CAMERA_MARGIN_RATIO) };
}
