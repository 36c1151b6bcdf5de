import type { LonLat } from '@modules/city/model';

export type MapsApp = 'apple' | 'android' | 'browser';

/** A link to one point. It never holds the user's position. */
export function mapsLink(app: MapsApp, point: LonLat, label: string): string {
  const [lon, lat] = point.map((degrees) => degrees.toFixed(6));
  // Android ends the label at a bracket, which encodeURIComponent leaves as it is.
  const name = encodeURIComponent(label).replace(/\(/g, '%28').replace(/\)/g, '%29');
  switch (app) {
    case 'apple':
      return `https://maps.apple.com/?ll=${lat},${lon}&q=${name}`;
    case 'android':
      return `geo:${lat},${lon}?q=${lat},${lon}(${name})`;
    case 'browser':
      return `https://www.openstreetmap.org/?mlat=${lat}&mlon=${lon}&zoom=17`;
  }
}
