import type { PositionPermission, PositionService } from '../services';

// expo-location's browser watch reports no errors, so the browser's own API is used here.

/** Safari keeps saying "prompt" after the user has answered. */
let answer: PositionPermission = 'unasked';

export const position: PositionService = {
  async permission() {
    const { state } = await navigator.permissions.query({ name: 'geolocation' });
    return state === 'prompt' ? answer : state;
  },

  async requestPermission() {
    answer = await new Promise<PositionPermission>((resolve) => {
      navigator.geolocation.getCurrentPosition(
        () => resolve('granted'),
        (error) => resolve(error.code === error.PERMISSION_DENIED ? 'denied' : 'granted'),
        // The timeout starts once the user has answered, and only the answer is wanted.
        { maximumAge: Infinity, timeout: 1000 }
      );
    });
    return answer;
  },

  watch(onReading, onError) {
    const id = navigator.geolocation.watchPosition(
      ({ coords }) =>
        onReading({ point: [coords.longitude, coords.latitude], accuracyM: coords.accuracy }),
      onError,
      { enableHighAccuracy: true, maximumAge: 0 }
    );
    return () => navigator.geolocation.clearWatch(id);
  },
};
