import type { Connection } from '@/services/services';

/** A larger download is confirmed first. */
export const WARNING_BYTES = 300e6;

export interface SavedTiles {
  readonly tileCount: number;
  readonly bytes: number;
}

/** The city's offline map. A cancelled download is `none`, with its tiles kept for a resume. */
export interface TileRegion extends SavedTiles {
  readonly id: string;
  readonly minZoom: number;
  readonly maxZoom: number;
  readonly state: 'none' | 'downloading' | 'complete' | 'failed';
  /** Why it failed, if it did. */
  readonly fault: 'connection' | 'storage' | null;
}

/** What the user has agreed to since the app was opened. */
export type Consent = 'none' | 'download' | 'mobileData';

export type Hold = 'offline' | 'wifi' | 'unknownNetwork';

/** Where the device cannot tell Wi-Fi from mobile data, a tap downloads and a launch does not. */
export function holdOf(
  { online, wifi }: Connection,
  wifiOnly: boolean,
  consent: Consent
): Hold | null {
  if (!online) return 'offline';
  if (!wifiOnly || wifi || consent === 'mobileData') return null;
  if (wifi === false) return 'wifi';
  return consent === 'none' ? 'unknownNetwork' : null;
}
