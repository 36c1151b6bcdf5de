/** `ground` in modules/tiles/style.ts. */
const TILE_GROUND_COLOR = '#E8EDF0';
/** Blue-grey once the hue rotation in leaflet-view.css has been applied. */
const DARK_TINT = 'rgba(90, 68, 50, 0.2)';

/**
 * Draws each pixel's difference from the ground colour, so that both roads and labels are lighter
 * than the land. CSS blending would leave seams between tiles at fractional scales.
 */
export function createDarkTile(image: HTMLImageElement): HTMLCanvasElement {
  const canvas = document.createElement('canvas');
  canvas.width = image.naturalWidth;
  canvas.height = image.naturalHeight;
  const context = canvas.getContext('2d')!;
  context.drawImage(image, 0, 0);

  context.globalCompositeOperation = 'difference';
  context.fillStyle = TILE_GROUND_COLOR;
  context.fillRect(0, 0, canvas.width, canvas.height);

  context.globalCompositeOperation = 'source-over';
  context.fillStyle = DARK_TINT;
  context.fillRect(0, 0, canvas.width, canvas.height);
  return canvas;
}
