import * as Location from 'expo-location';
import { Platform } from 'react-native';

import { position } from '../position';

jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  enableNetworkProviderAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
  requestForegroundPermissionsAsync: async () => ({ status: 'granted' }),
  watchPositionAsync: jest.fn(),
}));

const phone = jest.mocked(Location);
const remove = jest.fn();
const fixAt = (longitude): any => ({ coords: { longitude, latitude: 28, accuracy: 10 } });

async function watch() {
  const [onReading, onError] = [jest.fn(), jest.fn()];
  const stop = position.watch(onReading, onError);
  await jest.advanceTimersByTimeAsync(0);
  const [options, sendFix] = phone.watchPositionAsync.mock.lastCall!;
  return { onReading, onError, stop, options, sendFix };
}

beforeEach(() => {
  jest.useFakeTimers().clearAllMocks();
  phone.getLastKnownPositionAsync.mockResolvedValue(null);
  phone.hasServicesEnabledAsync.mockResolvedValue(true);
  phone.watchPositionAsync.mockResolvedValue({ remove });
});

it('says at once that location is off, opens no dialog, and still takes a later fix', async () => {
  phone.hasServicesEnabledAsync.mockResolvedValue(false);
  const { onReading, onError, options, sendFix } = await watch();
  expect(onError).toHaveBeenCalledTimes(1);
  expect(options.mayShowUserSettingsDialog).toBe(false);
  expect(phone.enableNetworkProviderAsync).not.toHaveBeenCalled();

  sendFix(fixAt(84));
  expect(onReading).toHaveBeenCalledWith({ point: [84, 28], accuracyM: 10 });
});

it('offers to switch location on when the user asks for it, where the system can', async () => {
  phone.hasServicesEnabledAsync.mockResolvedValue(false);
  expect(await position.requestPermission()).toBe('granted');
  expect(phone.enableNetworkProviderAsync).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});

it('reports a phone that stays silent', async () => {
  const { onError } = await watch();
  expect(onError).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(60_000);
  expect(onError).toHaveBeenCalledTimes(1);
});

it('starts from the last known position, and then takes silence for standing still', async () => {
  phone.getLastKnownPositionAsync.mockResolvedValue(fixAt(83));
  const { onReading, onError } = await watch();
  await jest.advanceTimersByTimeAsync(60_000);
  expect(onReading).toHaveBeenCalledWith({ point: [83, 28], accuracyM: 10 });
  expect(onError).not.toHaveBeenCalled();
});

it('says nothing more once it is stopped', async () => {
  const { onError, stop } = await watch();
  stop();
  await jest.advanceTimersByTimeAsync(60_000);
  expect(remove).toHaveBeenCalledTimes(1);
  expect(onError).not.toHaveBeenCalled();
});
