export { LeafletSurface as MapSurface } from './leaflet-surface';
