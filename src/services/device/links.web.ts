import type { LinkService } from '../services';
import { type MapsApp, mapsLink } from './maps-link';

function mapsApp(): MapsApp {
  if (/Android/.test(navigator.userAgent)) return 'android';
  return /iPhone|iPad|Macintosh/.test(navigator.userAgent) ? 'apple' : 'browser';
}

/** Pages open beside Najik. Links for another app, such as `tel:`, leave the page as it is. */
async function open(url: string): Promise<void> {
  window.open(url, url.startsWith('http') ? '_blank' : '_self', 'noopener,noreferrer');
}

export const links: LinkService = {
  dial: (phone) => open(`tel:${phone}`),
  openWebsite: open,
  openDeviceMaps: (point, label) => open(mapsLink(mapsApp(), point, label)),
  openSettings: null,
};
