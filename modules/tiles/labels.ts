import type { Position } from 'geojson';

import { pointsPerUnit, type Shape } from './basemap';
import { joinLines } from './join-lines';
import { type Spot, spotsAlongLine, spotsInArea } from './label-spots';
import { letter, type Lettering } from './lettering';
import { atZoom, LABELS, type LabelStyle } from './style';

/** Names claim the ground in squares of this many points. */
const CELL = 6;
const CLEARANCE = { point: 14, area: 8, line: 4 };
/** About once for each phone screen. */
const REPEAT_DISTANCE = 280;
/** Anything longer is a description that was typed into the name. */
const MAX_WIDTH = 240;

export interface Label extends Spot {
  readonly lettering: Lettering;
}

function cellsUnder(
  { x, y, angle, lettering: { width, height } }: Label,
  clearance: number
): number[] {
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  const [halfWidth, halfHeight] = [width / 2 + clearance, height / 2 + clearance];
  const cells: number[] = [];
  for (let u = -halfWidth; u <= halfWidth; u += CELL * 0.7) {
    for (let v = -halfHeight; v <= halfHeight; v += CELL * 0.7) {
      const column = Math.floor((x + u * cos - v * sin) / CELL);
      const row = Math.floor((y + u * sin + v * cos) / CELL);
      cells.push(column * 2 ** 24 + row);
    }
  }
  return cells;
}

function scaled(part: readonly number[], scale: number): Position[] {
  return Array.from({ length: part.length / 2 }, (_, i) => [
    part[2 * i] * scale,
    part[2 * i + 1] * scale,
  ]);
}

function groupByName(shapes: readonly Shape[]): Map<string, Shape[]> {
  const groups = new Map<string, Shape[]>();
  for (const shape of shapes) {
    const name = shape.names?.[0].toLowerCase();
    if (name) groups.set(name, [...(groups.get(name) ?? []), shape]);
  }
  return groups;
}

/** Every way to show one name, the best first: in both scripts, then in the first alone. */
function candidates(shapes: readonly Shape[], style: LabelStyle, z: number): Label[] {
  const [names] = shapes.map((shape) => shape.names ?? []).sort((a, b) => b.length - a.length);
  const outlines = shapes.map(({ parts }) => parts.map((part) => scaled(part, pointsPerUnit(z))));
  const spotsFor = {
    point: (): Spot[] => outlines.flat(2).map(([x, y]) => ({ x, y, angle: 0 })),
    area: (): Spot[] => outlines.flatMap(spotsInArea),
    line: (width: number): Spot[] =>
      joinLines(outlines.flat()).flatMap((line) => spotsAlongLine(line, width)),
  }[style.placement];
  return names.flatMap((_, dropped) => {
    const lettering = letter(names.slice(0, names.length - dropped), style, z);
    if (lettering.width === 0 || lettering.width > MAX_WIDTH) return [];
    return spotsFor(lettering.width).map(({ x, y, angle }) => ({ x, y, angle, lettering }));
  });
}

/** Lays out the whole city at once, so that every tile that a name crosses draws it alike. */
export function layOutLabels(shapes: readonly Shape[], z: number): Label[] {
  const taken = new Set<number>();
  const placed = new Map<string, Label[]>();
  for (const style of LABELS.filter(({ sizes }) => atZoom(sizes, z) > 0)) {
    for (const [name, group] of groupByName(shapes.filter(({ layer }) => layer === style.layer))) {
      const twins = placed.get(name) ?? [];
      placed.set(name, twins);
      for (const label of candidates(group, style, z)) {
        if (twins.some(({ x, y }) => Math.hypot(x - label.x, y - label.y) < REPEAT_DISTANCE)) {
          continue;
        }
        const cells = cellsUnder(label, CLEARANCE[style.placement]);
        if (cells.some((cell) => taken.has(cell))) continue;
        for (const cell of cells) taken.add(cell);
        twins.push(label);
      }
    }
  }
  return [...placed.values()].flat();
}
