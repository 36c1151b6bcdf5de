import * as Linking from 'expo-linking';
import { openBrowserAsync } from 'expo-web-browser';
import { Platform } from 'react-native';

import type { LinkService } from '../services';
import { mapsLink } from './maps-link';

export const links: LinkService = {
  async dial(phone) {
    const url = `tel:${phone}`;
    try {
      await Linking.openURL(url);
    } catch (error) {
      // iOS asks before it calls, and reports Cancel as it would a missing dialler.
      const cancelled = Platform.OS === 'ios' && (await Linking.canOpenURL(url));
      if (!cancelled) throw error;
    }
  },
  async openWebsite(url) {
    await openBrowserAsync(url);
  },
  async openDeviceMaps(point, label) {
    await Linking.openURL(mapsLink(Platform.OS === 'ios' ? 'apple' : 'android', point, label));
  },
  openSettings: () => Linking.openSettings(),
};
