import type { Translated } from '@modules/city/model';

import { namePairs } from './names';

/** Where places of a kind tend to stand. */
export type Setting = 'bazaar' | 'roadside' | 'anywhere' | 'scattered' | 'lakeside';

/** How a place is run, which decides its name, hours, operator and how well it is mapped. */
export type Style =
  | 'hospital'
  | 'rescue'
  | 'office'
  | 'bank'
  | 'school'
  | 'shop'
  | 'inn'
  | 'charity'
  | 'shrine'
  | 'utility';

export interface Trade {
  /** In one valley. */
  readonly count: number;
  readonly setting: Setting;
  readonly style: Style;
  /** The last words of its names. */
  readonly titles: readonly Translated[];
}

function trade(count: number, setting: Setting, style: Style, titles: string): Trade {
  return { count, setting, style, titles: namePairs(titles) };
}

/** By kind. Ward offices come with the wards, and parks with the land. */
// prettier-ignore
export const TRADES: Readonly<Record<string, Trade>> = {
  hospital: trade(12, 'roadside', 'hospital', 'Hospital/अस्पताल, Community Hospital/सामुदायिक अस्पताल'),
  clinic: trade(48, 'bazaar', 'shop', 'Clinic/क्लिनिक, Polyclinic/पोलिक्लिनिक, Health Care/हेल्थ केयर'),
  health_post: trade(16, 'scattered', 'office', 'Health Post/स्वास्थ्य चौकी, Health Centre/स्वास्थ्य केन्द्र'),
  pharmacy: trade(115, 'anywhere', 'shop', 'Pharmacy/फार्मेसी, Medical Hall/मेडिकल हल, Aushadhi Pasal/औषधि पसल'),
  dentist: trade(20, 'bazaar', 'shop', 'Dental Clinic/दन्त क्लिनिक, Dental Care/डेन्टल केयर'),
  blood_bank: trade(2, 'bazaar', 'rescue', 'Blood Bank/रक्त बैंक'),
  laboratory: trade(12, 'bazaar', 'shop', 'Pathology Lab/प्याथोलोजी ल्याब, Diagnostics/डायग्नोस्टिक्स'),
  veterinary: trade(10, 'scattered', 'shop', 'Agrovet/एग्रोभेट, Animal Clinic/पशु क्लिनिक'),
  police: trade(20, 'scattered', 'rescue', 'Police Post/प्रहरी चौकी, Police Office/प्रहरी कार्यालय'),
  fire_station: trade(2, 'roadside', 'rescue', 'Fire Station/दमकल केन्द्र'),
  ambulance: trade(3, 'roadside', 'rescue', 'Ambulance Service/एम्बुलेन्स सेवा'),
  assembly_point: trade(12, 'anywhere', 'utility', 'Open Ground/खुला चौर'),
  school: trade(140, 'scattered', 'school',
    'Secondary School/माध्यमिक विद्यालय, Basic School/आधारभूत विद्यालय, Boarding School/बोर्डिङ स्कुल'),
  kindergarten: trade(36, 'anywhere', 'school', 'Montessori/मन्टेश्वरी, Preschool/प्रिस्कुल'),
  college: trade(18, 'anywhere', 'school', 'College/कलेज, Multiple Campus/बहुमुखी क्याम्पस'),
  university: trade(2, 'roadside', 'school', 'University/विश्वविद्यालय'),
  library: trade(8, 'anywhere', 'charity', 'Library/पुस्तकालय, Reading Room/वाचनालय'),
  bank: trade(80, 'bazaar', 'bank', 'Bank/बैंक, Development Bank/विकास बैंक, Finance/फाइनान्स'),
  atm: trade(55, 'bazaar', 'utility', 'ATM/एटीएम, ATM Lounge/एटीएम लाउन्ज, Chowk ATM/चोक एटीएम'),
  cooperative: trade(75, 'anywhere', 'bank', 'Savings Cooperative/बचत सहकारी, Krishi Sahakari/कृषि सहकारी'),
  money_exchange: trade(20, 'bazaar', 'shop', 'Money Changer/मनी चेन्जर, Remit/रेमिट'),
  temple: trade(85, 'scattered', 'shrine', 'Mandir/मन्दिर, Than/थान, Temple/मन्दिर, Dham/धाम'),
  monastery: trade(16, 'scattered', 'shrine', 'Gumba/गुम्बा, Buddha Vihar/बुद्ध विहार'),
  church: trade(9, 'anywhere', 'shrine', 'Church/चर्च'),
  mosque: trade(3, 'bazaar', 'shrine', 'Masjid/मस्जिद'),
  place_of_worship: trade(6, 'scattered', 'shrine', 'Dhyan Kendra/ध्यान केन्द्र'),
  government_office: trade(36, 'anywhere', 'office', `Land Revenue Office/मालपोत कार्यालय,
    Tax Office/कर कार्यालय, Forest Office/वन कार्यालय, Survey Office/नापी कार्यालय,
    Electricity Office/विद्युत् कार्यालय, Water Supply Office/खानेपानी कार्यालय`),
  post_office: trade(7, 'scattered', 'office', 'Post Office/हुलाक कार्यालय'),
  court: trade(2, 'bazaar', 'office', 'Court/अदालत'),
  prison: trade(1, 'roadside', 'office', 'Prison/कारागार'),
  barracks: trade(2, 'scattered', 'office', 'Barracks/ब्यारेक'),
  bus_station: trade(10, 'roadside', 'utility', 'Bus Park/बस पार्क'),
  taxi: trade(10, 'roadside', 'utility', 'Taxi Stand/ट्याक्सी स्ट्यान्ड'),
  fuel: trade(20, 'roadside', 'shop', 'Oil Store/आयल स्टोर, Petrol Pump/पेट्रोल पम्प'),
  airport: trade(1, 'scattered', 'office', 'Heliport/हेलिपोर्ट'),
  ferry: trade(3, 'lakeside', 'shop', 'Boat Landing/डुङ्गा घाट'),
  railway_station: trade(1, 'roadside', 'office', 'Station/स्टेसन'),
  water_point: trade(90, 'scattered', 'utility', 'Dhara/धारा, Kuwa/कुवा, Dhunge Dhara/ढुङ्गे धारा, Pandhero/पँधेरो'),
  water_tank: trade(18, 'scattered', 'utility', 'Water Tank/पानी ट्याङ्की'),
  toilets: trade(24, 'anywhere', 'utility', 'Public Toilet/सार्वजनिक शौचालय'),
  shelter: trade(20, 'scattered', 'utility', 'Pati/पाटी, Pratikshalaya/प्रतीक्षालय'),
  social_facility: trade(12, 'anywhere', 'charity', 'Children’s Home/बाल गृह, Elders’ Home/वृद्धाश्रम'),
  ngo: trade(30, 'anywhere', 'charity', 'Foundation/प्रतिष्ठान, Aama Samuha/आमा समूह, Youth Club/युवा क्लब'),
  media: trade(10, 'bazaar', 'shop', 'FM/एफएम, Television/टेलिभिजन'),
  museum: trade(4, 'anywhere', 'charity', 'Museum/सङ्ग्रहालय'),
  hotel: trade(130, 'bazaar', 'inn', 'Hotel/होटल, Guest House/गेस्ट हाउस, Lodge/लज, Homestay/होमस्टे'),
  restaurant: trade(150, 'bazaar', 'shop',
    'Restaurant/रेस्टुरेन्ट, Bhojanalaya/भोजनालय, Momo Centre/मम सेन्टर, Khaja Ghar/खाजा घर'),
  supplies: trade(26, 'roadside', 'shop', 'Suppliers/सप्लायर्स, Traders/ट्रेडर्स'),
};
