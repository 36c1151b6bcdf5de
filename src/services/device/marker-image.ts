import type { Services } from '../services';

// scripts/marker-images.ts draws these before each bundle. Metro adds the @2x and @3x of each.
const images = require.context('../../../assets/markers', false, /^[^@]+\.png$/);

export const markerImage: Services['markerImage'] = (name) => images(`./${name}.png`);
