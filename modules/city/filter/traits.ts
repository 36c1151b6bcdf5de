import type { OperatorType, Place } from '../model';
import { oncePer } from '../once-per';
import type { OpenStatus } from '../open-status';
import { EMERGENCY_ROOM, isEmergencyRoom } from '../services';
import { OPERATORS, SERVICE_IDS } from './filter';
import type { PlaceIndex } from './place-index';

// A place's yes-or-no facts are the bits of one number, so one AND tests any set of them.

export type StatusReader = (place: Place) => OpenStatus;

export const PHONE_BIT = 1;
export const MAY_BE_OPEN_BIT = 2;
const FIRST_OPERATOR_BIT = 4;
const FIRST_SERVICE_BIT = FIRST_OPERATOR_BIT << OPERATORS.length;
const SERVICE_BITS = new Map(SERVICE_IDS.map((id, i) => [id, FIRST_SERVICE_BIT << i]));

export function operatorBit(operator: OperatorType): number {
  return FIRST_OPERATOR_BIT << OPERATORS.indexOf(operator);
}

/** Zero for a service in free text, which no filter can ask for. */
export function serviceBit(serviceId: string): number {
  return SERVICE_BITS.get(serviceId) ?? 0;
}

/** Every bit but `MAY_BE_OPEN_BIT`. */
export const timelessTraitsOf = oncePer(({ places }: PlaceIndex): Int32Array => {
  const traits = new Int32Array(places.length);
  for (let i = 0; i < places.length; i++) {
    const place = places[i];
    let bits = serviceBit(place.subtype);
    for (let s = 0; s < place.services.length; s++) bits |= serviceBit(place.services[s]);
    bits &= ~serviceBit(EMERGENCY_ROOM);
    if (isEmergencyRoom(place)) bits |= serviceBit(EMERGENCY_ROOM);
    if (place.phones.length > 0) bits |= PHONE_BIT;
    if (place.operatorType) bits |= operatorBit(place.operatorType);
    traits[i] = bits;
  }
  return traits;
});

const traitsByMoment = oncePer((index: PlaceIndex) =>
  oncePer((statusOf: StatusReader) =>
    timelessTraitsOf(index).map((bits, i) =>
      statusOf(index.places[i]) === 'closed' ? bits : bits | MAY_BE_OPEN_BIT
    )
  )
);

/** Every bit. The first call reads all opening hours in the city. */
export function traitsAt(index: PlaceIndex, statusOf: StatusReader): Int32Array {
  return traitsByMoment(index)(statusOf);
}
