import * as Location from 'expo-location';
import { Platform } from 'react-native';

import type { PositionPermission, PositionReading, PositionService } from '../services';

/** With no signal a first GPS fix can take a minute, so a fix this fresh is used meanwhile. */
const LAST_KNOWN_MAX_AGE_MS = 120_000;
/** An Android phone without Play services reports neither a fix nor an error. */
const FIRST_FIX_MS = 45_000;

const WATCH: Location.LocationOptions = {
  accuracy: Location.Accuracy.High,
  distanceInterval: 5,
  timeInterval: 2000,
  // Android's dialog puts the app in the background, and coming back starts a new watch, so one
  // that asked by itself would ask again after every "No thanks".
  mayShowUserSettingsDialog: false,
};

function permissionOf({ status }: Location.LocationPermissionResponse): PositionPermission {
  if (status === Location.PermissionStatus.UNDETERMINED) return 'unasked';
  return status === Location.PermissionStatus.GRANTED ? 'granted' : 'denied';
}

function readingOf({ coords }: Location.LocationObject): PositionReading {
  return { point: [coords.longitude, coords.latitude], accuracyM: coords.accuracy ?? 0 };
}

export const position: PositionService = {
  permission: async () => permissionOf(await Location.getForegroundPermissionsAsync()),

  async requestPermission() {
    const permission = permissionOf(await Location.requestForegroundPermissionsAsync());
    const canOffer = Platform.OS === 'android' && permission === 'granted';
    if (canOffer && !(await Location.hasServicesEnabledAsync()))
      await Location.enableNetworkProviderAsync();
    return permission;
  },

  watch(onReading, onError) {
    let awaitsFirstFix = true;
    function report(location: Location.LocationObject): void {
      awaitsFirstFix = false;
      onReading(readingOf(location));
    }
    // The watch carries on, so a fix still arrives once location is switched on.
    function explainWait(reason: string): void {
      if (awaitsFirstFix) onError(new Error(reason));
    }

    Location.getLastKnownPositionAsync({ maxAge: LAST_KNOWN_MAX_AGE_MS }).then((last) => {
      if (last && awaitsFirstFix) report(last);
    }, onError);
    Location.hasServicesEnabledAsync().then((enabled) => {
      if (!enabled) explainWait('Location is switched off.');
    }, onError);
    const patience = setTimeout(() => explainWait('The phone has given no fix.'), FIRST_FIX_MS);
    const watching = Location.watchPositionAsync(WATCH, report, onError).catch(onError);

    return () => {
      awaitsFirstFix = false;
      clearTimeout(patience);
      void watching.then((subscription) => subscription?.remove());
    };
  },
};
