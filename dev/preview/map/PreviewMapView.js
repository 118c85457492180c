import { Map as MapLibreMap, setWorkerUrl } from 'maplibre-gl';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { buildCircleFeature, buildPinCollection } from '../../../src/platform/map/geometry';
import { MapFrame } from '../../../src/platform/map/MapFrame';
import { useMapCamera } from '../../../src/platform/map/useMapCamera';
import { MapOverlay } from './MapOverlay';
import { buildMapStyle, EMPTY_COLLECTION } from './style';

setWorkerUrl('/maplibre-gl-worker.mjs');

const fillStyle = { position: 'absolute', inset: 0, isolation: 'isolate' };

function useSourceData(map, sourceId, data) {
  const json = JSON.stringify(data);
  useEffect(() => {
    map?.getSource(sourceId).setData(JSON.parse(json));
  }, [map, sourceId, json]);
}

function MapLibreCanvas(props) {
  const { pins = [], circle, isClustered = false, isInteractive, accessibilityLabel } = props;
  const containerRef = useRef(null);
  const [map, setMap] = useState(null);
  const { target, reportIdle } = useMapCamera(props, (next) => map?.easeTo(next));

  const handleMoveEnd = useEffectEvent(({ target: movedMap, originalEvent, isClusterPress }) => {
    const position = movedMap.getCenter().toArray();
    reportIdle({
      position,
      zoom: movedMap.getZoom(),
      isUserMove: Boolean(originalEvent || isClusterPress),
    });
  });
  const frameInitialCamera = useEffectEvent((createdMap) => createdMap.jumpTo(target));

  useEffect(() => {
    const container = containerRef.current;
    const createdMap = new MapLibreMap({
      container,
      style: buildMapStyle({ isClustered }),
      interactive: isInteractive,
      dragRotate: false,
      attributionControl: false,
      fadeDuration: 0,
      locale: { 'Map.Title': accessibilityLabel },
    });
    createdMap.on('style.load', () => {
      frameInitialCamera(createdMap);
      setMap(createdMap);
    });
    createdMap.on('moveend', handleMoveEnd);
    // Screenshots wait until no map is rendering.
    createdMap.on('render', () => (container.dataset.mapState = 'rendering'));
    createdMap.on('idle', () => (container.dataset.mapState = 'idle'));
    return () => {
      setMap(null);
      createdMap.remove();
    };
  }, [isClustered, isInteractive, accessibilityLabel]);

  useSourceData(map, 'circle', circle ? buildCircleFeature(circle) : EMPTY_COLLECTION);
  useSourceData(map, 'pins', buildPinCollection(pins, props.highlightedPinId));

  return (
    <div style={fillStyle}>
      <div ref={containerRef} style={fillStyle} data-map-state="rendering" />
      {map && <MapOverlay {...props} map={map} pins={pins} />}
    </div>
  );
}

/** @param {import('../../../src/platform/contract').MapViewProps} props */
export function PreviewMapView(props) {
  return <MapFrame {...props} Canvas={MapLibreCanvas} />;
}
