import '@rnmapbox/maps/setup-jest';

import Mapbox from '@rnmapbox/maps';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { NativeModules } from 'react-native';

import { buildPinCollection } from '../map/geometry';
import { createMapService } from './map';

const { RNMBXModule, RNMBXCameraModule } = NativeModules;

// Both native modules export this constant, but the packaged mock lacks it.
RNMBXModule.EventTypes.CameraChanged = 'CameraChanged';

const CAMERA = { center: { lat: 60.39, lng: 5.32 }, radiusKm: 25 };
const PINS = [
  { id: 'hike', lat: 60.37, lng: 5.38, icon: 'hiking', label: '€45', accessibilityLabel: 'Hike' },
  { id: 'ride', lat: 60.35, lng: 5.27, icon: 'bike', label: '€54', accessibilityLabel: 'Ride' },
];
const CLUSTER = {
  type: 'Feature',
  geometry: { type: 'Point', coordinates: [5.3, 60.4] },
  properties: { cluster: true, cluster_id: 7, point_count: 6 },
};

const { MapView } = createMapService('pk.test');
const buildMap = (props) => (
  <MapView camera={CAMERA} pins={PINS} accessibilityLabel="Map" {...props} />
);
const getNativeMap = () => screen.UNSAFE_getByType(Mapbox.MapView);

function emitLayout(element) {
  const layout = { width: 390, height: 600 };
  return act(async () => fireEvent(element, 'layout', { nativeEvent: { layout } }));
}

async function renderMap(props) {
  render(buildMap(props));
  await emitLayout(screen.getByTestId('map'));
  await emitLayout(getNativeMap().children[0]);
}

function emitIdle(features = []) {
  jest
    .spyOn(getNativeMap().instance, 'queryRenderedFeaturesInRect')
    .mockResolvedValue({ features });
  return act(() => getNativeMap().props.onMapIdle({ properties: { center: [6, 61], zoom: 9 } }));
}

function getLastCameraCenter() {
  const [, stop] = RNMBXCameraModule.updateCameraStop.mock.lastCall;
  return JSON.parse(stop.centerCoordinate).geometry.coordinates;
}

beforeEach(() => jest.clearAllMocks());

test('without a token the map is unavailable and Mapbox is not called', () => {
  expect(createMapService(undefined).isAvailable).toBe(false);
  expect(RNMBXModule.setTelemetryEnabled).not.toHaveBeenCalled();
});

test('telemetry is turned off', () => {
  createMapService('pk.test');

  expect(RNMBXModule.setTelemetryEnabled).toHaveBeenCalledWith(false);
});

test('every pin goes into one clustered source', async () => {
  await renderMap({ isClustered: true });

  const { cluster, shape } = screen.UNSAFE_getByType(Mapbox.ShapeSource).props;
  expect(cluster).toBe(true);
  expect(shape.features.map(({ geometry }) => geometry.coordinates)).toEqual([
    [5.38, 60.37],
    [5.27, 60.35],
  ]);
});

test('a press on a visible pin reports its id', async () => {
  const onPinPress = jest.fn();
  await renderMap({ onPinPress });
  await emitIdle(buildPinCollection(PINS).features);

  fireEvent.press(screen.getByRole('button', { name: 'Ride' }));

  expect(onPinPress).toHaveBeenCalledWith('ride');
});

test('a highlighted pin inside a cluster does not cover its count', async () => {
  await renderMap({ highlightedPinId: 'hike' });

  await emitIdle([CLUSTER]);

  expect(screen.getByText('6')).toBeOnTheScreen();
  expect(screen.queryByText('€45')).toBeNull();
});

test('a press on a cluster moves the camera to it', async () => {
  await renderMap({ isClustered: true });
  await emitIdle([CLUSTER]);
  const source = screen.UNSAFE_getByType(Mapbox.ShapeSource).instance;
  jest.spyOn(source, 'getClusterExpansionZoom').mockResolvedValue(12);

  await act(async () =>
    fireEvent.press(screen.getByRole('button', { name: 'Zoom in on 6 results' })),
  );

  expect(getLastCameraCenter()).toEqual([5.3, 60.4]);
});

test('a new centre moves the camera', async () => {
  await renderMap();

  await screen.rerenderAsync(buildMap({ camera: { ...CAMERA, center: { lat: 61, lng: 6 } } }));

  expect(getLastCameraCenter()).toEqual([6, 61]);
});

test('an equal camera leaves the map where it is', async () => {
  await renderMap();
  RNMBXCameraModule.updateCameraStop.mockClear();

  await screen.rerenderAsync(buildMap({ camera: { ...CAMERA } }));

  expect(RNMBXCameraModule.updateCameraStop).not.toHaveBeenCalled();
});

test.each([true, false])(
  'a move with isGestureActive %p is reported as such, once',
  async (isGestureActive) => {
    const onCameraIdle = jest.fn();
    await renderMap({ onCameraIdle });
    getNativeMap().props.onCameraChanged({ gestures: { isGestureActive } });

    await emitIdle();
    await emitIdle();

    expect(onCameraIdle.mock.calls).toEqual([
      [{ center: { lat: 61, lng: 6 }, radiusKm: expect.any(Number), isUserMove: isGestureActive }],
    ]);
  },
);
