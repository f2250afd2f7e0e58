import type { Position } from '@detention/core';
import { useRef, type ReactElement } from 'react';
import { Platform } from 'react-native';
import MapView, { Marker, PROVIDER_GOOGLE, type LatLng, type Region } from 'react-native-maps';
import { buildFeatures } from '../build-features';
import { reportError } from '../crash-reports';
import type { SiteMapProps } from './props';

/** Without its key, Google's map crashes the app as it mounts. */
export const hasNativeMap: boolean = buildFeatures.mapPlatforms.includes(Platform.OS);
export const putsMapInPdf: boolean = hasNativeMap && buildFeatures.mapInPdf;

const LOWER_48: Region = { latitude: 39.5, longitude: -98.35, latitudeDelta: 30, longitudeDelta: 60 };
const LEAST_SPAN_DEGREES = 0.004;
const SPAN_PADDING = 1.6;

const toLatLng = ({ lat, lng }: Position): LatLng => ({ latitude: lat, longitude: lng });

function regionAround(positions: readonly Position[]): Region {
  if (positions.length === 0) return LOWER_48;
  const fit = (values: number[]): [number, number] => {
    const [low, high] = [Math.min(...values), Math.max(...values)];
    return [(low + high) / 2, Math.max(LEAST_SPAN_DEGREES, (high - low) * SPAN_PADDING)];
  };
  const [latitude, latitudeDelta] = fit(positions.map(({ lat }) => lat));
  const [longitude, longitudeDelta] = fit(positions.map(({ lng }) => lng));
  return { latitude, longitude, latitudeDelta, longitudeDelta };
}

export function SiteMap(props: SiteMapProps): ReactElement | null {
  const { pin, markers, pinColor, markerColor, style, onPick, onSnapshot } = props;
  const map = useRef<MapView>(null);
  if (!hasNativeMap) return null;

  const canMove = onPick !== undefined;
  const takeSnapshot = (): void => {
    map.current
      ?.takeSnapshot({ format: 'png', result: 'base64' })
      .then((base64) => onSnapshot?.(`data:image/png;base64,${base64.replace(/\s/g, '')}`), reportError);
  };
  return (
    <MapView
      ref={map}
      provider={PROVIDER_GOOGLE}
      style={style}
      accessibilityLabel={canMove ? 'Map. Tap to place the pin.' : 'Map of the stop'}
      region={regionAround(pin ? [pin, ...markers] : markers)}
      scrollEnabled={canMove}
      zoomEnabled={canMove}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      onPress={({ nativeEvent: { coordinate } }) => onPick?.({ lat: coordinate.latitude, lng: coordinate.longitude })}
      // `onMapReady` comes before the tiles do.
      onMapLoaded={putsMapInPdf && onSnapshot ? takeSnapshot : undefined}
    >
      {pin && <Marker coordinate={toLatLng(pin)} title="Facility pin" pinColor={pinColor} />}
      {markers.map((marker) => (
        <Marker key={marker.label} coordinate={toLatLng(marker)} title={marker.label} pinColor={markerColor} />
      ))}
    </MapView>
  );
}
