import type { Tags, Translated } from '@modules/city/model';

import type { Chance } from './chance';

/** Reads `Latin/देवनागरी` pairs that are separated by commas. */
export function namePairs(list: string): Translated[] {
  return list.split(',').map((pair) => {
    const [en, ne] = pair.trim().split('/');
    return { en, ne };
  });
}

/** Everyday words (flowers, birds, virtues) after which streets and businesses are named. */
export const NAME_STEMS = namePairs(`
  Adarsha/आदर्श, Akash/आकाश, Amrit/अमृत, Ananda/आनन्द, Arunodaya/अरुणोदय, Asha/आशा, Barsha/वर्षा,
  Basanta/वसन्त, Bihani/बिहानी, Bikas/विकास, Bishwas/विश्वास, Chameli/चमेली, Champa/चम्पा,
  Chandra/चन्द्र, Chautari/चौतारी, Chetana/चेतना, Danphe/डाँफे, Deurali/देउराली, Dhukur/ढुकुर,
  Diyalo/दियालो, Ekata/एकता, Gaunthali/गौँथली, Godawari/गोदावरी, Gulab/गुलाब, Gyan/ज्ञान,
  Hariyali/हरियाली, Himal/हिमाल, Himchuli/हिमचुली, Indreni/इन्द्रेणी, Jagriti/जागृति,
  Janasewa/जनसेवा, Janata/जनता, Jharana/झरना, Jiwan/जीवन, Junkiri/जूनकिरी, Jyoti/ज्योति,
  Kalyan/कल्याण, Kamal/कमल, Kanchan/कञ्चन, Kasturi/कस्तुरी, Kiran/किरण, Koili/कोइली, Kopila/कोपिला,
  Laligurans/लालीगुराँस, Lekali/लेकाली, Maitri/मैत्री, Makhamali/मखमली, Malati/मालती, Mangal/मङ्गल,
  Mayur/मयूर, Milan/मिलन, Munal/मुनाल, Namuna/नमुना, Navadeep/नवदीप, Nilgiri/नीलगिरि, Nirmal/निर्मल,
  Paiyun/पैयुँ, Parijat/पारिजात, Phulbari/फूलबारी, Pipal/पिपल, Prabhat/प्रभात, Pragati/प्रगति,
  Prakriti/प्रकृति, Prerana/प्रेरणा, Purnima/पूर्णिमा, Rudraksha/रुद्राक्ष, Sadbhav/सद्भाव,
  Sagun/सगुन, Sahara/सहारा, Sahayog/सहयोग, Samjhana/सम्झना, Samriddhi/समृद्धि, Sangam/सङ्गम,
  Sanjivani/सञ्जीवनी, Sayapatri/सयपत्री, Shanti/शान्ति, Sharad/शरद, Shikhar/शिखर, Shital/शीतल,
  Shubha/शुभ, Simrik/सिम्रिक, Sirjana/सिर्जना, Sunakhari/सुनाखरी, Sunaulo/सुनौलो, Suntala/सुन्तला,
  Suryodaya/सूर्योदय, Swagat/स्वागत, Tara/तारा, Triveni/त्रिवेणी, Tulasi/तुलसी, Ujyalo/उज्यालो,
  Unnati/उन्नति, Upakar/उपकार`);

export const DEITIES = namePairs(`
  Bhagawati/भगवती, Bhairav/भैरव, Bhimsen/भीमसेन, Durga/दुर्गा, Ganesh/गणेश, Hanuman/हनुमान,
  Kalika/कालिका, Krishna/कृष्ण, Lakshmi/लक्ष्मी, Mahadev/महादेव, Nag/नाग, Narayan/नारायण,
  Ram Janaki/राम जानकी, Saraswati/सरस्वती, Shiva/शिव, Siddha/सिद्ध`);

const STREET_TYPES = namePairs('Marg/मार्ग, Path/पथ, Tol Marg/टोल मार्ग, Galli/गल्ली');
const QUALIFIERS = namePairs('Naya/नयाँ, Purano/पुरानो, Mathillo/माथिल्लो, Tallo/तल्लो');

export function joinNames(first: Translated, second: Translated): Translated {
  return { en: `${first.en} ${second.en}`, ne: `${first.ne} ${second.ne}` };
}

export function nameTags({ en, ne }: Translated): Tags {
  return { name: en, 'name:ne': ne };
}

/** Street names with no repeats, the plainest first. */
export function streetNames(chance: Chance): Translated[] {
  const plain = STREET_TYPES.flatMap((type) =>
    chance.shuffled(NAME_STEMS).map((stem) => joinNames(stem, type))
  );
  const qualified = QUALIFIERS.flatMap((word) => plain.map((name) => joinNames(word, name)));
  return [...plain, ...chance.shuffled(qualified)];
}
