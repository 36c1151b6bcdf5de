import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import type { SurfaceProps } from '../core/scene';
import { LeafletSurface } from './leaflet-surface';
import { NativeSurface } from './native-surface';

/** On Android, react-native-maps crashes without a Google key, so there Leaflet draws in a web view. */
export function MapSurface(props: SurfaceProps): ReactElement {
  const keyless = Platform.OS === 'android' && !Constants.expoConfig?.extra?.hasGoogleMapsKey;
  return keyless ? <LeafletSurface {...props} /> : <NativeSurface {...props} />;
}
