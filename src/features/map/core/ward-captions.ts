import type { LonLat, Ward } from '@modules/city/model';
import { toWorld } from '@modules/city/tile-grid';

import { offsetFrom, worldSize } from './camera';
import { CAPTION_DROP, CAPTION_HEIGHT } from './pin-art';
import type { MapCaption, Size } from './scene';

/** Candidate vertical offsets from a ward's label point, in screen points, in order of preference. */
const OFFSETS_Y = [0, 15, -15, 30, -30];
/** Minimum centre-to-centre distances, in screen points. */
const PIN_CLEARANCE: Size = { width: 56, height: 28 };
const CAPTION_CLEARANCE: Size = { width: 68, height: CAPTION_HEIGHT };
/** Up to this many wards, a caption that cannot avoid the pins is drawn anyway. */
const MAX_WARDS_WITH_OVERLAP = 3;

interface WardCaptionOptions {
  readonly pinPoints: readonly LonLat[];
  readonly zoom: number;
  readonly getName: (ward: Ward) => string;
}

function intersects(a: LonLat, b: LonLat, clearance: Size, zoom: number): boolean {
  const [ax, ay] = toWorld(a);
  const [bx, by] = toWorld(b);
  const scale = worldSize(zoom);
  return (
    Math.abs(ax - bx) * scale < clearance.width && Math.abs(ay - by) * scale < clearance.height
  );
}

/**
 * Positions each ward's caption near its label point, clear of pins and other captions. A caption
 * with no free position is omitted at this zoom.
 */
export function layoutWardCaptions(
  wards: readonly Ward[],
  { pinPoints, zoom, getName }: WardCaptionOptions
): MapCaption[] {
  const captions: MapCaption[] = [];
  const centers: LonLat[] = [];
  const avoidsCaptions = (center: LonLat): boolean =>
    !centers.some((other) => intersects(center, other, CAPTION_CLEARANCE, zoom));
  const avoidsPins = (center: LonLat): boolean =>
    !pinPoints.some((point) => intersects(center, point, PIN_CLEARANCE, zoom));

  for (const ward of wards) {
    const candidates = OFFSETS_Y.map((offsetY) =>
      offsetFrom({ center: ward.labelPoint, zoom }, 0, offsetY)
    ).filter(avoidsCaptions);
    const fallback = wards.length <= MAX_WARDS_WITH_OVERLAP ? candidates.at(0) : undefined;
    const center = candidates.find(avoidsPins) ?? fallback;
    if (!center) continue;
    centers.push(center);
    // A caption is drawn below its point.
    const point = offsetFrom({ center, zoom }, 0, -(CAPTION_DROP + CAPTION_HEIGHT / 2));
    captions.push({ id: ward.id, point, text: getName(ward) });
  }
  return captions;
}
