import { Platform } from 'react-native';

/** The web app defaults to its own origin. A phone build with none set works offline only. */
export const BACKEND_URL: string = (
  process.env.EXPO_PUBLIC_BACKEND_URL || (Platform.OS === 'web' ? window.location.origin : '')
).replace(/\/$/, '');

export const MANIFEST_URL = `${BACKEND_URL}/manifest.json`;

export const TILE_URL: string =
  process.env.EXPO_PUBLIC_TILE_URL || `${BACKEND_URL}/tiles/{z}/{x}/{y}.png`;
