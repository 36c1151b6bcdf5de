import type { Position } from 'geojson';
import type { LatLng, Region } from 'react-native-maps';

import { bboxOfView, worldSize } from '../core/camera';
import type { Camera, MapView } from '../core/scene';

// Regions, because they mean the same on both platforms. A camera takes a zoom on Android and an
// altitude on iOS.

export function coordinateOf([longitude, latitude]: Position): LatLng {
  return { latitude, longitude };
}

export function regionOf(view: MapView): Region {
  const [west, south, east, north] = bboxOfView(view);
  return {
    ...coordinateOf(view.center),
    latitudeDelta: north - south,
    longitudeDelta: east - west,
  };
}

export function cameraOf({ latitude, longitude, longitudeDelta }: Region, width: number): Camera {
  return {
    center: [longitude, latitude],
    zoom: Math.log2((width / worldSize(0)) * (360 / longitudeDelta)),
  };
}
