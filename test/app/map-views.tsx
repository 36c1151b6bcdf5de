// Stand-ins for the two native views that a map is drawn in. Each is a plain view with the props
// that it was given, so a test can read them and fire their events.
import { useImperativeHandle } from 'react';
import { View } from 'react-native';

export const animateToRegion = jest.fn();
export const injectJavaScript = jest.fn();

function mockView(testID: string) {
  return function StandIn({ ref, ...props }: any) {
    useImperativeHandle(ref, () => ({ animateToRegion, injectJavaScript }));
    return <View {...props} testID={testID} />;
  };
}

jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: mockView('map'),
  Circle: mockView('circle'),
  Marker: mockView('marker'),
  Polygon: mockView('polygon'),
  Polyline: mockView('polyline'),
  UrlTile: mockView('tiles'),
}));

// A DOM component asks for Metro's address, and under Jest there is no Metro.
jest.mock('react-native/Libraries/Core/Devtools/getDevServer', () => ({
  __esModule: true,
  default: () => ({ url: 'http://metro.test/', bundleLoadedFromServer: false }),
}));
jest.mock('@expo/dom-webview', () => ({ WebView: mockView('web-view') }));
