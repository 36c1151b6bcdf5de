import * as Location from 'expo-location';

import type { PositionPermission, PositionReading, PositionService } from '../services';

/** With no signal a first GPS fix can take a minute, so a fix this fresh is used meanwhile. */
const LAST_KNOWN_MAX_AGE_MS = 120_000;

function permissionOf({ status }: Location.LocationPermissionResponse): PositionPermission {
  if (status === Location.PermissionStatus.UNDETERMINED) return 'unasked';
  return status === Location.PermissionStatus.GRANTED ? 'granted' : 'denied';
}

function readingOf({ coords }: Location.LocationObject): PositionReading {
  return { point: [coords.longitude, coords.latitude], accuracyM: coords.accuracy ?? 0 };
}

export const position: PositionService = {
  permission: async () => permissionOf(await Location.getForegroundPermissionsAsync()),
  requestPermission: async () => permissionOf(await Location.requestForegroundPermissionsAsync()),

  watch(onReading, onError) {
    let wantsLastKnown = true;
    Location.getLastKnownPositionAsync({ maxAge: LAST_KNOWN_MAX_AGE_MS }).then((last) => {
      if (last && wantsLastKnown) onReading(readingOf(last));
    }, onError);

    const watching = Location.watchPositionAsync(
      { accuracy: Location.Accuracy.High, distanceInterval: 5, timeInterval: 2000 },
      (location) => {
        wantsLastKnown = false;
        onReading(readingOf(location));
      },
      onError
    ).catch(onError);

    return () => {
      wantsLastKnown = false;
      void watching.then((subscription) => subscription?.remove());
    };
  },
};
