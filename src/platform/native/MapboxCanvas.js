import {
  Camera,
  CircleLayer,
  FillLayer,
  LineLayer,
  MapView,
  MarkerView,
  ShapeSource,
} from '@rnmapbox/maps';
import { useMemo, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';
import { buildCircleFeature, buildPinCollection } from '../map/geometry';
import { CIRCLE_STYLE, CLUSTER_OPTIONS, PIN_DOT_STYLE } from '../map/layerStyles';
import { MarkerLayer } from '../map/MarkerLayer';
import { useMapCamera } from '../map/useMapCamera';

const STYLE_URL = 'mapbox://styles/mapbox/outdoors-v12';
const PIN_LAYER_ID = 'pin-dots';
const LOGO_WIDTH = 92;
const WHOLE_VIEW = [];

function toCameraStop({ center, zoom, padding, duration }) {
  return {
    centerCoordinate: center,
    zoomLevel: zoom,
    animationDuration: duration,
    padding: padding && {
      paddingTop: padding.top,
      paddingRight: padding.right,
      paddingBottom: padding.bottom,
      paddingLeft: padding.left,
    },
  };
}

function Anchor({ position, children }) {
  return (
    <MarkerView coordinate={position} allowOverlap>
      {children}
    </MarkerView>
  );
}

function RadiusCircle({ circle }) {
  const { color, fillOpacity, lineWidth } = CIRCLE_STYLE;
  return (
    <ShapeSource id="radius" shape={buildCircleFeature(circle)} tolerance={0}>
      <FillLayer id="radius-fill" style={{ fillColor: color, fillOpacity }} />
      <LineLayer id="radius-line" style={{ lineColor: color, lineWidth }} />
    </ShapeSource>
  );
}

function PinSource({ ref, pins, highlightedPinId, isClustered }) {
  const shape = useMemo(
    () => buildPinCollection(pins ?? [], highlightedPinId),
    [pins, highlightedPinId],
  );
  return (
    <ShapeSource
      ref={ref}
      id="pins"
      shape={shape}
      cluster={isClustered}
      clusterProperties={CLUSTER_OPTIONS.properties}
      clusterRadius={CLUSTER_OPTIONS.radius}
      clusterMaxZoomLevel={CLUSTER_OPTIONS.maxZoom}
    >
      <CircleLayer
        id={PIN_LAYER_ID}
        style={{ circleColor: PIN_DOT_STYLE.color, circleRadius: PIN_DOT_STYLE.radius }}
      />
    </ShapeSource>
  );
}

/** The Mapbox half of `MapView`; `MapFrame` mounts it. */
export function MapboxCanvas(props) {
  const {
    circle,
    pins,
    highlightedPinId,
    isClustered,
    isInteractive,
    attributionOffset = 0,
  } = props;
  const mapRef = useRef(null);
  const cameraRef = useRef(null);
  const sourceRef = useRef(null);
  // Mapbox also goes idle after loading data, and by then no longer knows what moved the camera.
  const pendingMove = useRef(null);
  const [visibleFeatures, setVisibleFeatures] = useState([]);

  function moveCamera(stop, isUserMove = false) {
    pendingMove.current = { isUserMove };
    // MapView mounts its children after its first layout; until then defaultSettings is the camera.
    cameraRef.current?.setCamera(toCameraStop(stop));
  }

  const { target, duration, reportIdle } = useMapCamera(props, moveCamera);

  function handleCameraChanged({ gestures }) {
    if (gestures.isGestureActive) pendingMove.current = { isUserMove: true };
  }

  async function handleIdle({ properties: { center, zoom } }) {
    if (pendingMove.current) reportIdle({ position: center, zoom, ...pendingMove.current });
    pendingMove.current = null;
    const rendered = await mapRef.current.queryRenderedFeaturesInRect(
      WHOLE_VIEW,
      [],
      [PIN_LAYER_ID],
    );
    setVisibleFeatures(rendered.features);
  }

  async function expandCluster(cluster) {
    const zoom = await sourceRef.current.getClusterExpansionZoom(cluster);
    moveCamera({ center: cluster.geometry.coordinates, zoom, duration }, true);
  }

  const ornamentBottom = attributionOffset + spacing.sm;
  return (
    <MapView
      ref={mapRef}
      accessibilityLabel={props.accessibilityLabel}
      style={StyleSheet.absoluteFill}
      styleURL={STYLE_URL}
      projection="mercator"
      // Android's SurfaceView ignores rounded corners and hides markers in an edge-to-edge window.
      surfaceView={false}
      requestDisallowInterceptTouchEvent={isInteractive}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      scaleBarEnabled={false}
      logoPosition={{ bottom: ornamentBottom, left: spacing.sm }}
      attributionPosition={{ bottom: ornamentBottom, left: spacing.sm + LOGO_WIDTH }}
      onCameraChanged={handleCameraChanged}
      onMapIdle={handleIdle}
    >
      <Camera ref={cameraRef} defaultSettings={toCameraStop(target)} />
      {circle && <RadiusCircle circle={circle} />}
      <PinSource
        ref={sourceRef}
        pins={pins}
        highlightedPinId={highlightedPinId}
        isClustered={isClustered}
      />
      <MarkerLayer
        {...props}
        Anchor={Anchor}
        visibleFeatures={visibleFeatures}
        onClusterPress={expandCluster}
      />
    </MapView>
  );
}
