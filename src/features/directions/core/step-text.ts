import type { Named } from '@modules/city/model';
import type { RouteStep } from '@modules/city/route';
import type { TFunction } from 'i18next';

/** Puts a step into words: by its street, else by a landmark. */
export function stepText(
  t: TFunction<'directions'>,
  nameOf: (thing: Named) => string,
  step: RouteStep,
  destination: string
): string {
  const maneuver = t(`maneuver.${step.maneuver}`, {
    direction: t('compass').split(',')[Math.round(step.bearingDeg / 45) % 8],
    exit: step.exit ?? 1,
    name: destination,
  });
  if (step.maneuver === 'arrive') return maneuver;
  const departs = step.maneuver === 'depart';
  if (step.street)
    return t(departs || step.maneuver === 'straight' ? 'along' : 'onto', {
      maneuver,
      street: nameOf(step.street),
    });
  if (step.landmark)
    return t(departs ? 'from' : 'at', { maneuver, landmark: nameOf(step.landmark) });
  return maneuver;
}
