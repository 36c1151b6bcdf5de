import { kindOf } from '@modules/city/kind-of';
import type { Place } from '@modules/city/model';

export function formatCount(count: number): string {
  return count.toLocaleString('en');
}

export function countOf(count: number, noun: string): string {
  return `${formatCount(count)} ${noun}${count === 1 ? '' : 's'}`;
}

export function placeLabel(place: Place): string {
  return `${place.name || `Unnamed ${kindOf(place.subtype).label.en}`} (${place.id})`;
}

/** The first lines of a list, indented, and how many more there are. */
export function shortList(lines: readonly string[], limit: number): string[] {
  const rest = lines.length > limit ? [`and ${formatCount(lines.length - limit)} more`] : [];
  return [...lines.slice(0, limit), ...rest].map((line) => `  ${line}`);
}
