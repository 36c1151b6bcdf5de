import type { Services } from '../services';

/** Leaflet draws its markers as SVG, so the web app ships no images of them. */
export const markerImage: Services['markerImage'] = () => undefined;
