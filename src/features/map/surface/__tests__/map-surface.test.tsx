import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { CityContext } from '@/hooks/use-city';
import { ServicesContext } from '@/services/services-context';

import { animateToRegion, injectJavaScript } from '../../../../../test/app/map-views';
import { createServices } from '../../../../../test/app/services';
import { createTileFiles } from '../../../../../test/app/tile-files';
import { LeafletSurface } from '../leaflet-surface';
import { MapSurface } from '../map-surface';
import { NativeSurface } from '../native-surface';

jest.mock('expo-constants', () => ({ __esModule: true, default: { expoConfig: { extra: {} } } }));

const CENTER = [83.98, 28.21];
const RING = [
  [83.9, 28.1],
  [84.1, 28.1],
  [84, 28.3],
  [83.9, 28.1],
];
const VIEW = { center: CENTER, zoom: 15, width: 390, height: 780 };
const SCENE = {
  label: 'Map of Junelipur',
  scheme: 'light',
  language: 'en',
  camera: { center: CENTER, zoom: 15, serial: 0, animated: false },
  boundary: { id: 'city', polygon: { type: 'MultiPolygon', coordinates: [[RING]] } },
  bbox: [83.9, 28.1, 84.1, 28.3],
  areas: [],
  lines: [],
  halo: null,
  pins: [],
  captions: [],
};

const pin = (id, look) => ({ id, point: CENTER, look, label: id });
const propsOf = (testID) => screen.queryAllByTestId(testID).map((view) => view.props);
/** A marker's image is its child on iOS and its `image` prop on Android. */
const getImageUri = ({ image, children }) =>
  (Platform.OS === 'ios' ? children.props.source : image).uri;

async function show(Surface, changes = {}) {
  const files = createTileFiles();
  const services = createServices({ openTileFiles: () => files });
  const events = { onCameraChange: jest.fn(), onPinPress: jest.fn(), onGroundPress: jest.fn() };
  const { profile, manifest } = services.bundledCity;
  const city = { profile, meta: manifest, bounds: { bbox: SCENE.bbox } };
  // Expo detects callbacks with `instanceof Function`, which is false for a `jest.fn()`.
  const onPinPress = (id) => events.onPinPress(id);
  const surface = (scene) => (
    <ServicesContext value={services}>
      <CityContext value={city}>
        <Surface scene={{ ...SCENE, ...scene }} view={VIEW} {...events} onPinPress={onPinPress} />
      </CityContext>
    </ServicesContext>
  );
  render(surface(changes));
  await screen.findByTestId(/^(map|web-view)$/);
  return { ...events, files, services, update: (scene) => screen.rerender(surface(scene)) };
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

it.each([true, false])('picks its surface when having a Google key is %s', async (hasKey) => {
  Constants.expoConfig.extra.hasGoogleMapsKey = hasKey;
  await show(MapSurface);
  const usesLeaflet = Platform.OS === 'android' && !hasKey;
  expect(propsOf('web-view')).toHaveLength(usesLeaflet ? 1 : 0);
  expect(propsOf('map')).toHaveLength(usesLeaflet ? 0 : 1);
});

describe('on react-native-maps', () => {
  it('draws only saved tiles, and has the app fetch those that the view lacks', async () => {
    const { files, services } = await show(NativeSurface);
    expect(propsOf('tiles')).toMatchObject([
      {
        offlineMode: true,
        shouldReplaceMapContent: true,
        tileCachePath: files.folderUri,
        tileSize: 512,
      },
    ]);
    await waitFor(() =>
      expect(services.fetch).toHaveBeenCalledWith(
        expect.stringContaining('/15/24028/'),
        expect.anything()
      )
    );
  });

  it('draws a hospital as an image above a hotel, and reports a tap on it once', async () => {
    const { onPinPress, onGroundPress } = await show(NativeSurface, {
      pins: ['hospital', 'hotel'].map((kind) => pin(kind, { type: 'place', kind })),
    });
    const [hospital, hotel] = propsOf('marker');
    expect(getImageUri(hospital)).toBe('place_hospital');
    expect(hospital.tracksViewChanges).toBe(false);
    expect(hospital.zIndex).toBeGreaterThan(hotel.zIndex);

    hospital.onPress();
    propsOf('map')[0].onPress({
      nativeEvent: { action: 'marker-press', coordinate: hospital.coordinate },
    });
    expect(onPinPress.mock.calls).toEqual([['hospital']]);
    expect(onGroundPress).not.toHaveBeenCalled();
  });

  it('builds the widest cluster from images that are anchored within themselves', async () => {
    const look = { type: 'cluster', kinds: ['hospital', 'police', 'fire_station'], count: 127 };
    await show(NativeSurface, { language: 'ne', pins: [pin('cluster', look)] });
    const parts = propsOf('marker');
    expect(parts).toHaveLength(5);
    expect(getImageUri(parts.at(-1))).toBe('count_100_ne_light');
    expect(parts.filter(({ anchor }) => anchor.x < 0 || anchor.x > 1)).toEqual([]);
  });

  it('veils all but the city, over a shade in the dark', async () => {
    const { update } = await show(NativeSurface);
    const holes = [RING.map(([longitude, latitude]) => ({ latitude, longitude }))];
    expect(propsOf('polygon')).toMatchObject([{ holes }]);
    update({ scheme: 'dark' });
    expect(propsOf('polygon').map((polygon) => polygon.holes)).toEqual([undefined, holes]);
  });

  it('draws a halo, a caption and a dashed line with square ends', async () => {
    await show(NativeSurface, {
      halo: { point: CENTER, radiusM: 450, label: 'Rough' },
      captions: [{ id: 'ward', point: CENTER, text: '<b>Ward</b> 8' }],
      lines: [{ id: 'gap', points: RING, dashed: true, label: 'Straight line' }],
    });
    expect(propsOf('circle')).toMatchObject([{ radius: 450 }]);
    expect(propsOf('polyline')).toMatchObject([
      { lineCap: 'butt', lineDashPattern: expect.any(Array) },
    ]);
    expect(screen.getByText('<b>Ward</b> 8')).toBeOnTheScreen();
  });

  it('moves once for each command, not before it is ready, and reads the camera back', async () => {
    const { update, onCameraChange } = await show(NativeSurface);
    const camera = { center: [84, 28.2], zoom: 13.5, serial: 1, animated: false };
    update({ camera });
    expect(animateToRegion).not.toHaveBeenCalled();

    fireEvent(screen.getByTestId('map'), 'mapReady');
    update({ camera: { ...camera } });
    expect(animateToRegion).toHaveBeenCalledTimes(1);

    fireEvent(screen.getByTestId('map'), 'regionChangeComplete', animateToRegion.mock.calls[0][0]);
    expect(onCameraChange).toHaveBeenCalledWith({ center: [84, 28.2], zoom: expect.closeTo(13.5) });
  });
});

describe('in a web view', () => {
  const callFromPage = (actionId, ...args) =>
    propsOf('web-view')[0].onMessage({
      nativeEvent: {
        data: JSON.stringify({ type: '$$native_action', data: { uid: '1', actionId, args } }),
      },
    });

  it('gets the scene as JSON, and reports taps', async () => {
    const pins = [pin('node/1', { type: 'place', kind: 'hospital' })];
    const { onPinPress } = await show(LeafletSurface, { pins });
    expect(injectJavaScript).toHaveBeenCalledWith(
      expect.stringContaining(JSON.stringify({ ...SCENE, pins }))
    );

    await callFromPage('onPinPress', 'node/1');
    expect(onPinPress).toHaveBeenCalledWith('node/1');
  });

  it('is handed the tiles saved on the phone', async () => {
    const { files } = await show(LeafletSurface);
    await files.write('15/1/2', Uint8Array.of(1, 2, 3));
    await callFromPage('tileImage', { z: 15, x: 1, y: 2 });
    expect(injectJavaScript).toHaveBeenLastCalledWith(
      expect.stringContaining('data:image/png;base64,AQID')
    );
  });
});
