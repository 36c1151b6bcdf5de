import type { Translated } from '@modules/city/model';

import { SPOTS } from './landmarks';
import type { Point } from './plane';

// The bones of the valley: water, main roads and settlements. Everything else grows from them.

export const VALLEY_WIDTH_M = 12_000;
export const VALLEY_HEIGHT_M = 9600;
export const RIVER_WIDTH_M = 44;

/** Main roads meet only at these points. */
const JUNCTIONS = {
  chowk: [0, 0],
  centre: SPOTS.centre,
  upper: [-120, 760],
  lower: [120, -450],
  busPark: [150, -950],
  mill: [-600, -400],
  oldTown: [-560, 110],
  hospital: [580, 60],
  ghat: [620, 900],
  lowGhat: [660, -520],
  westBridge: [750, -1180],
  eastBridge: [1650, -800],
  eastBank: SPOTS.eastBank,
  west: [-1150, 350],
  northWest: [-980, 1100],
  north: [-250, 1520],
  northBridge: [480, 1700],
  northEast: [1480, 1700],
  spur: [2150, 1150],
  eastMarket: [2450, 250],
  east: [2400, -750],
  southEast: [2500, -1850],
  southBridge: [850, -2880],
  south: [-300, -2400],
  yard: [50, -1650],
  dam: [-1000, -1700],
  lakeside: [-1130, -680],
  shore: [-2200, 10],
  lakeHead: [-3950, 150],
  westGate: [-2100, 800],
  westPass: [-4100, 1500],
  ridge: [-2500, 2700],
  northGate: [-750, 2750],
  upland: [3200, 2750],
  eastFields: [4200, 550],
  eastGate: [3500, -1200],
  farFields: [3900, -2800],
  southGate: [50, -3500],
  southRidge: [-2900, -2300],
} satisfies Record<string, Point>;

export const ROUNDABOUTS: readonly Point[] = [JUNCTIONS.chowk, JUNCTIONS.busPark];

/** Traffic that comes down the bazaar may not turn right here. */
export const NO_RIGHT_TURN = { from: JUNCTIONS.chowk, via: JUNCTIONS.lower, to: JUNCTIONS.mill };

type Guide = keyof typeof JUNCTIONS | Point;

interface PlannedRoad {
  readonly highway: string;
  readonly name: Translated;
  readonly guides: readonly Point[];
}

interface Site {
  readonly name: Translated;
  readonly point: Point;
  readonly radiusM: number;
}

function locate(guide: Guide): Point {
  return typeof guide === 'string' ? JUNCTIONS[guide] : guide;
}

function road(highway: string, en: string, ne: string, guides: readonly Guide[]): PlannedRoad {
  return { highway, name: { en, ne }, guides: guides.map(locate) };
}

function site(en: string, ne: string, guide: Guide, radiusM: number): Site {
  return { name: { en, ne }, point: locate(guide), radiusM };
}

// prettier-ignore
export const MAIN_ROADS: readonly PlannedRoad[] = [
  road('trunk', 'Himali Rajmarg', 'हिमाली राजमार्ग', [
    [-6000, 1500], [-5000, 1250], 'westPass', [-3100, 1000], 'westGate', 'west', 'mill', 'busPark',
    'westBridge', 'eastBridge', 'east', 'eastGate', [4500, -1050], [5200, -1600], [6000, -1700]]),
  road('primary', 'Bazaar Sadak', 'बजार सडक', ['north', 'upper', 'centre', 'chowk', 'lower', 'busPark']),
  road('primary', 'Lekali Sadak', 'लेकाली सडक', ['north', 'northGate', [-450, 3900], [-800, 4800]]),
  road('primary', 'Besi Sadak', 'बेसी सडक', ['busPark', 'yard', 'south', 'southGate', [-300, -4800]]),
  road('primary', 'Uttari Chakrapath', 'उत्तरी चक्रपथ', [
    'west', 'northWest', 'north', 'northBridge', 'northEast', 'spur', 'eastMarket', 'east']),
  road('secondary', 'Dakshini Chakrapath', 'दक्षिणी चक्रपथ', [
    'east', 'southEast', [2050, -2480], 'southBridge', 'south', 'dam', 'lakeside', [-1260, -120], 'west']),
  road('secondary', 'Aspatal Marg', 'अस्पताल मार्ग', ['west', 'oldTown', 'chowk', [300, 80], 'hospital']),
  road('secondary', 'Ghat Marg', 'घाट मार्ग', [
    'northBridge', 'ghat', 'hospital', 'lowGhat', 'westBridge', [950, -1950], 'southBridge']),
  road('secondary', 'Tal Kinar Marg', 'ताल किनार मार्ग', [
    'mill', 'lakeside', [-1560, -230], 'shore', [-3000, 90], 'lakeHead']),
  road('secondary', 'Purbeli Sadak', 'पूर्वेली सडक', [
    'eastBank', [1900, 340], 'eastMarket', [3300, 620], 'eastFields', [5000, 1200], [6000, 1300]]),
  road('tertiary', 'Pari Marg', 'पारि मार्ग', ['northEast', [1600, 900], 'eastBank', [1470, -330], 'eastBridge']),
  road('tertiary', 'Pathshala Marg', 'पाठशाला मार्ग', ['northWest', [-560, 830], 'upper', [260, 790], 'ghat']),
  road('tertiary', 'Ghatta Marg', 'घट्ट मार्ग', ['lowGhat', 'lower', [-230, -470], 'mill']),
  road('tertiary', 'Udyog Marg', 'उद्योग मार्ग', ['dam', [-480, -1560], 'yard', [480, -1560], 'westBridge']),
  road('tertiary', 'Machhuwa Marg', 'मछुवा मार्ग', ['shore', 'westGate', [-1950, 1700], 'ridge']),
  road('tertiary', 'Danda Sadak', 'डाँडा सडक', ['westPass', [-3500, 2450], 'ridge', [-1600, 3050], 'northGate']),
  road('tertiary', 'Tal Parikrama Marg', 'ताल परिक्रमा मार्ग', [
    'dam', [-1900, -2000], 'southRidge', [-3800, -1600], [-4350, -700], 'lakeHead', 'westPass']),
  road('tertiary', 'Salghari Sadak', 'सालघारी सडक', ['southRidge', [-2300, -3200], [-1100, -3350], 'southGate']),
  road('tertiary', 'Kharka Sadak', 'खर्क सडक', ['spur', [2650, 1950], 'upland', [4050, 1850], 'eastFields']),
  road('tertiary', 'Phant Sadak', 'फाँट सडक', [
    'eastFields', [3700, -300], 'eastGate', [4000, -1950], 'farFields', [3100, -2450], 'southEast']),
  road('unclassified', 'Goth Bato', 'गोठ बाटो', ['upland', [2700, 3500], [3100, 4300]]),
  road('footway', 'Jholunge Pul Bato', 'झोलुङ्गे पुल बाटो', [
    'northGate', [300, 2900], [1250, 2800], [1800, 3000], [2500, 2800], 'upland']),
];

// prettier-ignore
export const RIVER = {
  name: { en: 'Nagbeli Khola', ne: 'नागबेली खोला' },
  guides: [
    [1900, 4800], [1750, 4200], [1250, 3700], [1400, 3100], [1620, 2600], [1200, 2200], [900, 1750],
    [1050, 1300], [1250, 900], [950, 500], [850, 100], [1100, -300], [1050, -700], [1350, -1150],
    [1750, -1400], [1700, -1950], [1350, -2400], [1600, -2950], [2250, -3200], [2450, -3800],
    [2200, -4300], [2400, -4800],
  ] satisfies Point[],
};

// prettier-ignore
export const LAKE = {
  name: { en: 'Juneli Tal', ne: 'जुनेली ताल' },
  guides: [
    [-3800, -220], [-3550, -620], [-3100, -760], [-2850, -1180], [-2450, -1020], [-2150, -1350],
    [-1700, -1600], [-1280, -1500], [-1400, -1080], [-1340, -720], [-1600, -420], [-1950, -350],
    [-2300, -170], [-2800, -200], [-3300, -70], [-3800, -220],
  ] satisfies Point[],
};

/** By OSM `place` value. */
export const SETTLEMENTS = {
  suburb: [
    site('Purano Bazaar', 'पुरानो बजार', [-330, 330], 1050),
    site('Naya Bazaar', 'नयाँ बजार', [250, -750], 850),
    site('Paribazaar', 'पारिबजार', [2100, -200], 850),
    site('Talchheu', 'तालछेउ', [-1500, 30], 600),
  ],
  neighbourhood: [
    site('Mathillo Tol', 'माथिल्लो टोल', [-300, 1350], 750),
    site('Ghattol', 'घाटटोल', [450, 850], 500),
    site('Bandhmukh', 'बाँधमुख', [-800, -1400], 650),
    site('Simalchaur', 'सिमलचौर', [-50, -2200], 700),
    site('Pipaltar', 'पिपलटार', [1950, 1250], 700),
    site('Amalabot', 'अमलाबोट', [2550, -1500], 600),
    site('Paschim Dhoka', 'पश्चिम ढोका', 'westGate', 600),
    site('Inar Tol', 'इनार टोल', [-720, 560], 160),
    site('Ghattachowk', 'घट्टचोक', 'mill', 260),
    site('Aspatal Chowk', 'अस्पताल चोक', [450, -120], 300),
    site('Bisauni', 'बिसौनी', [330, -1280], 240),
    site('Baluwaghat', 'बालुवाघाट', [1420, 480], 320),
    site('Pulchhap', 'पुलछाप', [1850, -950], 280),
    site('Bansghari', 'बाँसघारी', [-1400, 1150], 380),
    site('Kharibot', 'खरीबोट', [300, 2000], 320),
    site('Naya Basti', 'नयाँ बस्ती', [3000, 350], 360),
    site('Hatiya', 'हटिया', 'eastGate', 520),
  ],
  village: [
    site('Kaphalbhanjyang', 'काफलभन्ज्याङ', 'westPass', 450),
    site('Talsiran', 'तालसिरान', 'lakeHead', 380),
    site('Guransdanda', 'गुराँसडाँडा', 'ridge', 480),
    site('Okharbot', 'ओखरबोट', 'northGate', 560),
    site('Bhedikharka', 'भेडीखर्क', 'upland', 460),
    site('Toriphant', 'तोरीफाँट', 'eastFields', 540),
    site('Dhanbesi', 'धानबेसी', 'farFields', 460),
    site('Aanptari', 'आँपटारी', 'southGate', 460),
    site('Salghari', 'सालघारी', 'southRidge', 440),
    site('Dobhantar', 'दोभानटार', 'southBridge', 360),
  ],
};

export const PARKS: readonly Site[] = [
  site('Tundikhel Park', 'टुँडिखेल पार्क', [230, 450], 150),
  site('Shanti Batika', 'शान्ति वाटिका', [-250, -220], 90),
  site('Lakeside Garden', 'ताल किनार बगैँचा', [-830, -1050], 140),
  site('Children’s Park', 'बाल उद्यान', [-590, 1130], 100),
  site('Paribazaar Park', 'पारिबजार पार्क', [1930, -300], 130),
  site('Pipaltar Park', 'पिपलटार पार्क', [1950, 780], 100),
  site('Simal Park', 'सिमल पार्क', [420, -2100], 170),
  site('Sunset Garden', 'सूर्यास्त बगैँचा', [-1750, 260], 100),
];

export const EAST_HOSPITAL: Point = [2490, 210];
