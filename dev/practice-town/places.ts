import { kindOf } from '@modules/city/kind-of';
import type { Tags, Translated } from '@modules/city/model';
import { SERVICES } from '@modules/city/services';

import type { Chance } from './chance';
import { MAIN_HOSPITAL, SPOTS } from './landmarks';
import { DEITIES, joinNames, NAME_STEMS, nameTags } from './names';
import { surveyTags } from './place-tags';
import { EAST_HOSPITAL } from './plan';
import { distanceM, nearestTo, type Point } from './plane';
import { type Setting, type Style, type Trade, TRADES } from './trades';
import type { Premises, Settlement } from './valley';

interface PlaceNode {
  readonly point: Point;
  readonly tags: Tags;
}

interface Sites {
  readonly inCity: readonly Premises[];
  /** In the city's bounding box, but in no ward. */
  readonly beyondLimits: readonly Premises[];
  /** In ward order. */
  readonly wardSeats: readonly Premises[];
  readonly settlements: readonly Settlement[];
}

/** The chance that a place with this setting takes the premises that it is shown. */
const APPEAL: Readonly<Record<Setting, (premises: Premises) => number>> = {
  bazaar: ({ density, street }) => density * (street.isMain ? 1 : 0.16),
  roadside: ({ density, street }) => (street.isMain ? density ** 2 : 0),
  anywhere: ({ street }) => (street.isMain ? 1 : 0.35),
  scattered: ({ density, street }) => (1.25 - density) * (street.isMain ? 0.8 : 0.3),
  lakeside: ({ isByLake }) => Number(isByLake),
};

const NAMED_FOR_LOCALITY: readonly Style[] = ['rescue', 'office', 'utility', 'shrine'];
/** Public services view several premises, and take the one farthest from others of their kind. */
const VIEWINGS: Readonly<Partial<Record<Style, number>>> = { hospital: 2, rescue: 4, office: 3 };
const KINDS_BEYOND_LIMITS = ['school', 'school', 'temple', 'health_post', 'water_point', 'shelter'];

const PLANNED_HOSPITALS: readonly PlaceNode[] = [
  {
    point: SPOTS.mainHospital,
    tags: {
      ...nameTags({ en: MAIN_HOSPITAL.name, ne: MAIN_HOSPITAL.localName }),
      ...Object.fromEntries(
        SERVICES.filter(({ kinds }) => kinds.includes('hospital')).map(({ tagKeys }) => [
          tagKeys[0],
          'yes',
        ])
      ),
      amenity: 'hospital',
      alt_name: 'Thulo Aspatal',
      emergency: 'yes',
      phone: MAIN_HOSPITAL.phone,
      opening_hours: '24/7',
      website: 'https://regional-hospital.example.org',
      'operator:type': 'government',
      'capacity:beds': '350',
      'healthcare:speciality': 'general',
      'addr:street': 'Aspatal Marg',
      check_date: '2025-11-18',
      source: 'survey',
      note: 'The emergency entrance is on Ghat Marg.',
    },
  },
  {
    point: EAST_HOSPITAL,
    tags: {
      ...nameTags({ en: 'Paribazaar Teaching Hospital', ne: 'पारिबजार शिक्षण अस्पताल' }),
      amenity: 'hospital',
      emergency: 'yes',
      phone: '02-55500200, 55500201',
      'operator:type': 'private',
      'capacity:beds': '200',
      'facility:icu': 'yes',
      'facility:ambulance': 'yes',
      'addr:street': 'Uttari Chakrapath',
      check_date: '2025-06',
    },
  },
];

export function wardName(number: number): Translated {
  return { en: `Ward ${number}`, ne: `वडा ${number.toLocaleString('ne-u-nu-deva')}` };
}

/** Every place but the parks. The main hospital comes first. */
export function openPlaces(sites: Sites, valleyCount: number, chance: Chance): PlaceNode[] {
  const taken = new Set(sites.wardSeats);
  const usedNames = new Set<string>();

  const findPremises = (kindId: string, { setting }: Trade): Premises => {
    for (let tries = 0; tries < 10 * sites.inCity.length; tries++) {
      const premises = chance.pick(sites.inCity);
      if (taken.has(premises) || !chance.happens(APPEAL[setting](premises))) continue;
      if (kindId === 'hospital' && upstagesLandmarks(premises.point)) continue;
      return premises;
    }
    throw new Error(`The town has no ${setting} premises left for the kind "${kindId}".`);
  };

  const findApart = (kindId: string, trade: Trade, peers: readonly PlaceNode[]): Premises => {
    const gapM = ({ point }: Premises): number =>
      Math.min(...peers.map((peer) => distanceM(peer.point, point)));
    const offers = Array.from({ length: VIEWINGS[trade.style] ?? 1 }, () =>
      findPremises(kindId, trade)
    );
    return offers.reduce((a, b) => (gapM(b) > gapM(a) ? b : a));
  };

  const inventName = (kindId: string, { style, titles }: Trade, point: Point): Translated => {
    const usualStems = NAMED_FOR_LOCALITY.includes(style)
      ? [nearestTo(point, sites.settlements).name]
      : NAME_STEMS;
    const ideas = [usualStems, usualStems, NAME_STEMS, NAME_STEMS].map((stems) =>
      joinNames(chance.pick(kindId === 'temple' ? DEITIES : stems), chance.pick(titles))
    );
    const name = ideas.find(({ en }) => !usedNames.has(en)) ?? ideas[0];
    usedNames.add(name.en);
    return name;
  };

  const describe = (
    kindId: string,
    style: Style,
    { point, street }: Premises,
    name?: Translated
  ): PlaceNode => ({
    point,
    tags: {
      ...surveyTags(kindId, style, name, chance),
      ...(street.name && chance.happens(0.75) && { 'addr:street': street.name.en }),
      ...kindOf(kindId).tags[0],
    },
  });

  const open = (kindId: string, premises: Premises): PlaceNode => {
    const trade = TRADES[kindId];
    const isNameless =
      kindOf(kindId).rank > 0 && chance.happens(trade.style === 'utility' ? 0.25 : 0.01);
    return describe(
      kindId,
      trade.style,
      premises,
      isNameless ? undefined : inventName(kindId, trade, premises.point)
    );
  };

  const places = [...PLANNED_HOSPITALS];
  const banks: Premises[] = [];
  for (const [kindId, trade] of Object.entries(TRADES)) {
    const peers: PlaceNode[] = [];
    while (peers.length < trade.count * valleyCount) {
      // Many cash machines are mapped on the very spot of their bank.
      const host = kindId === 'atm' && chance.happens(0.4) ? banks.pop() : undefined;
      const premises = host ?? findApart(kindId, trade, peers);
      taken.add(premises);
      if (kindId === 'bank') banks.push(premises);
      peers.push(open(kindId, premises));
    }
    places.push(...peers);
  }
  return [
    ...places,
    ...sites.wardSeats.map((seat, i) =>
      describe(
        'ward_office',
        'office',
        seat,
        joinNames(wardName(i + 1), { en: 'Office', ne: 'कार्यालय' })
      )
    ),
    ...KINDS_BEYOND_LIMITS.map((kindId) => open(kindId, chance.pick(sites.beyondLimits))),
  ];
}

/** Whether a hospital here could be nearer to a landmark than the planned ones are. */
function upstagesLandmarks(point: Point): boolean {
  return distanceM(point, SPOTS.centre) < 1000 || distanceM(point, SPOTS.eastBank) < 1300;
}
