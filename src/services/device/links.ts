import * as Linking from 'expo-linking';
import { openBrowserAsync } from 'expo-web-browser';
import { Platform } from 'react-native';

import type { LinkService } from '../services';
import { mapsLink } from './maps-link';

export const links: LinkService = {
  async dial(phone) {
    await Linking.openURL(`tel:${phone}`);
  },
  async openWebsite(url) {
    await openBrowserAsync(url);
  },
  async openDeviceMaps(point, label) {
    await Linking.openURL(mapsLink(Platform.OS === 'ios' ? 'apple' : 'android', point, label));
  },
  openSettings: () => Linking.openSettings(),
};
