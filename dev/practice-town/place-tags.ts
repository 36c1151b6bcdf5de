import type { OperatorType, Tags, Translated } from '@modules/city/model';
import { SERVICES } from '@modules/city/services';

import type { Chance } from './chance';
import type { Style } from './trades';

interface Habits {
  /** The shares of places that list a phone, a website and their hours. */
  readonly phone: number;
  readonly website: number;
  readonly timed: number;
  readonly hours: readonly string[];
  readonly operators: readonly OperatorType[];
}

const OFFICE_HOURS = [
  'Su-Th 10:00-17:00; Fr 10:00-15:00',
  'Su-Fr 10:00-17:00',
  'Su-Fr 10:00-16:00',
];
const SCHOOL_HOURS = ['Su-Fr 10:00-16:00', 'Su-Th 09:00-16:00; Fr 09:00-13:00'];
const SHRINE_HOURS = ['05:00-19:00', '05:00-11:00,16:00-19:00'];
const SHOP_HOURS = [
  '07:00-21:00',
  'Mo-Su 06:30-20:00',
  'Su-Fr 08:00-19:00',
  'Su-Fr 07:00-20:00; Sa 09:00-14:00',
  '08:00-22:00',
  '7am-8pm',
  '24/7',
];
/** What people really type, and no reader should take at its word. */
const DOUBTFUL_HOURS = ['10:00-05:00', '7-8', 'morning and evening', 'call first'];

// prettier-ignore
const HABITS: Readonly<Record<Style, Habits>> = {
  hospital: { phone: 0.95, website: 0.6, timed: 0.7, hours: ['24/7', '24/7', 'Su-Fr 09:00-17:00'], operators: ['private', 'community'] },
  rescue: { phone: 0.95, website: 0.1, timed: 0.9, hours: ['24/7'], operators: ['government'] },
  office: { phone: 0.85, website: 0.3, timed: 0.9, hours: OFFICE_HOURS, operators: ['government'] },
  bank: { phone: 0.9, website: 0.4, timed: 0.9, hours: OFFICE_HOURS, operators: ['private', 'community'] },
  school: { phone: 0.75, website: 0.2, timed: 0.75, hours: SCHOOL_HOURS, operators: ['government', 'private', 'community'] },
  shop: { phone: 0.75, website: 0.08, timed: 0.85, hours: SHOP_HOURS, operators: ['private'] },
  inn: { phone: 0.85, website: 0.35, timed: 0.6, hours: ['24/7', '06:00-22:00'], operators: ['private'] },
  charity: { phone: 0.7, website: 0.3, timed: 0.7, hours: OFFICE_HOURS, operators: ['community'] },
  shrine: { phone: 0.08, website: 0, timed: 0.4, hours: SHRINE_HOURS, operators: ['community'] },
  utility: { phone: 0, website: 0, timed: 0.5, hours: ['24/7', '24/7', '05:00-21:00'], operators: ['government', 'community'] },
};

/** What a surveyor might have noted of a place, with the gaps and mixed spellings of real data. */
export function surveyTags(
  kindId: string,
  style: Style,
  name: Translated | undefined,
  chance: Chance
): Tags {
  const habits = HABITS[style];
  const tags: Record<string, string> = {};
  if (name) {
    tags.name = name.en;
    if (chance.happens(style === 'shop' || style === 'inn' ? 0.55 : 0.85))
      tags['name:ne'] = name.ne;
    if (chance.happens(habits.website)) {
      const host = `${name.en.toLowerCase().replace(/\W+/g, '-')}.example.org`;
      tags.website = chance.pick(['https://', 'www.']) + host;
    }
  }
  if (chance.happens(habits.phone))
    tags[chance.happens(0.8) ? 'phone' : 'contact:phone'] = typedPhones(chance);
  if (chance.happens(habits.timed)) {
    const isDoubtful = style !== 'rescue' && chance.happens(0.05);
    tags.opening_hours = chance.pick(isDoubtful ? DOUBTFUL_HOURS : habits.hours);
  }
  if (chance.happens(0.7)) tags['operator:type'] = chance.pick(habits.operators);
  if (chance.happens(0.65)) {
    const day = new Date(Date.UTC(2023, 0, chance.integer(1, 1090))).toISOString();
    tags.check_date = day.slice(0, (chance.happens(0.9) ? 'YYYY-MM-DD' : 'YYYY-MM').length);
    tags.source = 'survey';
  }
  for (const { kinds, tagKeys } of SERVICES) {
    if (!kinds.includes(kindId) || !chance.happens(style === 'hospital' ? 0.9 : 0.45)) continue;
    tags[chance.pick(tagKeys)] = chance.happens(0.62) ? 'yes' : 'no';
  }
  if (style === 'hospital') {
    tags['capacity:beds'] = String(5 * chance.integer(3, 30));
    if (chance.happens(0.5)) tags.emergency = 'yes';
  }
  if (kindId === 'clinic' && chance.happens(0.5)) {
    tags['healthcare:speciality'] = chance.pick([
      'general',
      'paediatrics',
      'gynaecology',
      'dermatology',
      'orthopaedics',
    ]);
  }
  return tags;
}

/** Always within (02) 5550 xxxx: see the town's profile. */
function typedPhones(chance: Chance): string {
  const local = (): string => `5550${chance.integer(1000, 9999)}`;
  const first = chance.pick(['+61 2 ', '+61-2-', '02-', '']) + local();
  return chance.happens(0.15) ? `${first}${chance.pick([';', ', '])}${local()}` : first;
}
