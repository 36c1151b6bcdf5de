/** One shade of the ward map, for counts from `least` to `most`. */
export interface Shade {
  readonly least: number;
  readonly most: number;
  readonly opacity: number;
}

/** No step lies between the last two, where neither a dark nor a light label could be read. */
const OPACITIES = [0.12, 0.28, 0.48, 1];

/**
 * A blank for zero, then bands up to the highest count, which gets the strongest shade. They widen
 * as they rise, or one crowded ward would leave all the others in the palest.
 */
export function shadesUpTo(highest: number): Shade[] {
  const opacities = OPACITIES.slice(Math.max(0, OPACITIES.length - highest));
  const endOf = (band: number): number =>
    Math.max(band, Math.round(highest * (band / opacities.length) ** 2));
  return [
    { least: 0, most: 0, opacity: 0 },
    ...opacities.map((opacity, band) => ({
      least: endOf(band) + 1,
      most: endOf(band + 1),
      opacity,
    })),
  ];
}
