import accountBalanceIcon from '@iconify-icons/material-symbols/account-balance';
import ambulanceIcon from '@iconify-icons/material-symbols/ambulance';
import assuredWorkloadIcon from '@iconify-icons/material-symbols/assured-workload';
import bloodtypeIcon from '@iconify-icons/material-symbols/bloodtype';
import childCareIcon from '@iconify-icons/material-symbols/child-care';
import churchIcon from '@iconify-icons/material-symbols/church';
import currencyExchangeIcon from '@iconify-icons/material-symbols/currency-exchange';
import dentistryIcon from '@iconify-icons/material-symbols/dentistry';
import directionsBoatIcon from '@iconify-icons/material-symbols/directions-boat';
import directionsBusIcon from '@iconify-icons/material-symbols/directions-bus';
import fireTruckIcon from '@iconify-icons/material-symbols/fire-truck';
import flightIcon from '@iconify-icons/material-symbols/flight';
import gavelIcon from '@iconify-icons/material-symbols/gavel';
import groupsIcon from '@iconify-icons/material-symbols/groups';
import handshakeIcon from '@iconify-icons/material-symbols/handshake';
import historyEduIcon from '@iconify-icons/material-symbols/history-edu';
import homeWorkIcon from '@iconify-icons/material-symbols/home-work';
import hotelIcon from '@iconify-icons/material-symbols/hotel';
import labsIcon from '@iconify-icons/material-symbols/labs';
import localAtmIcon from '@iconify-icons/material-symbols/local-atm';
import localGasStationIcon from '@iconify-icons/material-symbols/local-gas-station';
import localHospitalIcon from '@iconify-icons/material-symbols/local-hospital';
import localLibraryIcon from '@iconify-icons/material-symbols/local-library';
import localPoliceIcon from '@iconify-icons/material-symbols/local-police';
import localTaxiIcon from '@iconify-icons/material-symbols/local-taxi';
import lockIcon from '@iconify-icons/material-symbols/lock';
import mailIcon from '@iconify-icons/material-symbols/mail';
import medicalServicesIcon from '@iconify-icons/material-symbols/medical-services';
import militaryTechIcon from '@iconify-icons/material-symbols/military-tech';
import mosqueIcon from '@iconify-icons/material-symbols/mosque';
import museumIcon from '@iconify-icons/material-symbols/museum';
import parkIcon from '@iconify-icons/material-symbols/park';
import petsIcon from '@iconify-icons/material-symbols/pets';
import pillIcon from '@iconify-icons/material-symbols/pill';
import propaneTankIcon from '@iconify-icons/material-symbols/propane-tank';
import radioIcon from '@iconify-icons/material-symbols/radio';
import restaurantIcon from '@iconify-icons/material-symbols/restaurant';
import roofingIcon from '@iconify-icons/material-symbols/roofing';
import savingsIcon from '@iconify-icons/material-symbols/savings';
import schoolIcon from '@iconify-icons/material-symbols/school';
import selfImprovementIcon from '@iconify-icons/material-symbols/self-improvement';
import stethoscopeIcon from '@iconify-icons/material-symbols/stethoscope';
import storefrontIcon from '@iconify-icons/material-symbols/storefront';
import templeBuddhistIcon from '@iconify-icons/material-symbols/temple-buddhist';
import templeHinduIcon from '@iconify-icons/material-symbols/temple-hindu';
import trainIcon from '@iconify-icons/material-symbols/train';
import volunteerActivismIcon from '@iconify-icons/material-symbols/volunteer-activism';
import waterDropIcon from '@iconify-icons/material-symbols/water-drop';
import wcIcon from '@iconify-icons/material-symbols/wc';
import workspacePremiumIcon from '@iconify-icons/material-symbols/workspace-premium';

import type { Glyph } from './glyph';
import type { CategoryId, Tags, Translated } from './model';

/** A kind of place: the spec's subtype. This table drives import, markers, filter and search. */
export interface Kind {
  readonly id: string;
  readonly category: CategoryId;
  /** 0 saves lives, 1 treats, 2 is everyday, 3 is the rest. Lower draws on top and ranks first. */
  readonly rank: 0 | 1 | 2 | 3;
  readonly icon: Glyph;
  /** A place is of this kind when it has every tag of one of these sets. */
  readonly tags: readonly Tags[];
  readonly label: Translated;
  /** What people type for it, beside its label. */
  readonly words: Translated<readonly string[]>;
}

export const KINDS: readonly Kind[] = [
  {
    id: 'hospital',
    category: 'health',
    rank: 0,
    icon: localHospitalIcon,
    tags: [{ amenity: 'hospital' }, { healthcare: 'hospital' }],
    label: { en: 'Hospital', ne: 'अस्पताल' },
    words: { en: ['emergency', 'nursing home'], ne: ['हस्पिटल', 'आकस्मिक'] },
  },
  {
    id: 'clinic',
    category: 'health',
    rank: 1,
    icon: stethoscopeIcon,
    tags: [
      { amenity: 'clinic' },
      { amenity: 'doctors' },
      { healthcare: 'clinic' },
      { healthcare: 'doctor' },
    ],
    label: { en: 'Clinic', ne: 'क्लिनिक' },
    words: { en: ['doctor'], ne: ['डाक्टर', 'चिकित्सालय'] },
  },
  {
    id: 'health_post',
    category: 'health',
    rank: 1,
    icon: medicalServicesIcon,
    tags: [{ amenity: 'health_post' }, { healthcare: 'centre' }],
    label: { en: 'Health post', ne: 'स्वास्थ्य चौकी' },
    words: { en: ['health centre'], ne: ['हेल्थ पोस्ट'] },
  },
  {
    id: 'pharmacy',
    category: 'health',
    rank: 1,
    icon: pillIcon,
    tags: [{ amenity: 'pharmacy' }, { healthcare: 'pharmacy' }],
    label: { en: 'Pharmacy', ne: 'औषधि पसल' },
    words: { en: ['chemist', 'medicine', 'drugstore'], ne: ['फार्मेसी', 'औषधी', 'मेडिकल'] },
  },
  {
    id: 'dentist',
    category: 'health',
    rank: 2,
    icon: dentistryIcon,
    tags: [{ amenity: 'dentist' }, { healthcare: 'dentist' }],
    label: { en: 'Dentist', ne: 'दन्त क्लिनिक' },
    words: { en: ['dental', 'teeth'], ne: ['दाँत', 'डेन्टल'] },
  },
  {
    id: 'blood_bank',
    category: 'health',
    rank: 1,
    icon: bloodtypeIcon,
    tags: [
      { healthcare: 'blood_bank' },
      { healthcare: 'blood_donation' },
      { amenity: 'blood_bank' },
    ],
    label: { en: 'Blood bank', ne: 'रक्त बैंक' },
    words: { en: ['transfusion'], ne: ['रगत', 'ब्लड'] },
  },
  {
    id: 'laboratory',
    category: 'health',
    rank: 2,
    icon: labsIcon,
    tags: [{ healthcare: 'laboratory' }],
    label: { en: 'Laboratory', ne: 'प्रयोगशाला' },
    words: { en: ['pathology'], ne: ['ल्याब'] },
  },
  {
    id: 'veterinary',
    category: 'health',
    rank: 2,
    icon: petsIcon,
    tags: [{ amenity: 'veterinary' }],
    label: { en: 'Veterinary', ne: 'पशु चिकित्सालय' },
    words: { en: ['animal'], ne: ['भेटेरिनरी'] },
  },
  {
    id: 'police',
    category: 'emergency',
    rank: 0,
    icon: localPoliceIcon,
    tags: [{ amenity: 'police' }],
    label: { en: 'Police', ne: 'प्रहरी' },
    words: { en: [], ne: ['पुलिस', 'थाना'] },
  },
  {
    id: 'fire_station',
    category: 'emergency',
    rank: 0,
    icon: fireTruckIcon,
    tags: [{ amenity: 'fire_station' }],
    label: { en: 'Fire station', ne: 'दमकल' },
    words: { en: ['fire brigade'], ne: ['आगो', 'वारुणयन्त्र'] },
  },
  {
    id: 'ambulance',
    category: 'emergency',
    rank: 0,
    icon: ambulanceIcon,
    tags: [{ emergency: 'ambulance_station' }],
    label: { en: 'Ambulance point', ne: 'एम्बुलेन्स केन्द्र' },
    words: { en: [], ne: [] },
  },
  {
    id: 'assembly_point',
    category: 'emergency',
    rank: 2,
    icon: groupsIcon,
    tags: [{ emergency: 'assembly_point' }],
    label: { en: 'Assembly point', ne: 'भेला हुने ठाउँ' },
    words: { en: ['evacuation'], ne: ['खुला क्षेत्र'] },
  },
  {
    id: 'school',
    category: 'education',
    rank: 2,
    icon: schoolIcon,
    tags: [{ amenity: 'school' }],
    label: { en: 'School', ne: 'विद्यालय' },
    words: { en: [], ne: ['स्कुल', 'स्कूल'] },
  },
  {
    id: 'kindergarten',
    category: 'education',
    rank: 2,
    icon: childCareIcon,
    tags: [{ amenity: 'kindergarten' }],
    label: { en: 'Kindergarten', ne: 'बाल विद्यालय' },
    words: { en: ['preschool', 'montessori'], ne: ['मन्टेश्वरी'] },
  },
  {
    id: 'college',
    category: 'education',
    rank: 2,
    icon: historyEduIcon,
    tags: [{ amenity: 'college' }],
    label: { en: 'College', ne: 'कलेज' },
    words: { en: ['campus'], ne: ['क्याम्पस'] },
  },
  {
    id: 'university',
    category: 'education',
    rank: 2,
    icon: workspacePremiumIcon,
    tags: [{ amenity: 'university' }],
    label: { en: 'University', ne: 'विश्वविद्यालय' },
    words: { en: [], ne: [] },
  },
  {
    id: 'library',
    category: 'education',
    rank: 2,
    icon: localLibraryIcon,
    tags: [{ amenity: 'library' }],
    label: { en: 'Library', ne: 'पुस्तकालय' },
    words: { en: [], ne: [] },
  },
  {
    id: 'bank',
    category: 'finance',
    rank: 2,
    icon: accountBalanceIcon,
    tags: [{ amenity: 'bank' }],
    label: { en: 'Bank', ne: 'बैंक' },
    words: { en: [], ne: ['बैङ्क'] },
  },
  {
    id: 'atm',
    category: 'finance',
    rank: 2,
    icon: localAtmIcon,
    tags: [{ amenity: 'atm' }],
    label: { en: 'ATM', ne: 'एटीएम' },
    words: { en: ['cash'], ne: ['एटिएम'] },
  },
  {
    id: 'cooperative',
    category: 'finance',
    rank: 2,
    icon: savingsIcon,
    tags: [{ amenity: 'bank', nrb_class: 'co-operative' }],
    label: { en: 'Cooperative', ne: 'सहकारी' },
    words: { en: ['sahakari'], ne: [] },
  },
  {
    id: 'money_exchange',
    category: 'finance',
    rank: 2,
    icon: currencyExchangeIcon,
    tags: [{ amenity: 'bureau_de_change' }, { amenity: 'money_transfer' }],
    label: { en: 'Money exchange', ne: 'मुद्रा सटही' },
    words: { en: ['remittance'], ne: ['रेमिट्यान्स'] },
  },
  {
    id: 'temple',
    category: 'religious',
    rank: 2,
    icon: templeHinduIcon,
    tags: [{ amenity: 'place_of_worship', religion: 'hindu' }],
    label: { en: 'Hindu temple', ne: 'मन्दिर' },
    words: { en: ['mandir'], ne: [] },
  },
  {
    id: 'monastery',
    category: 'religious',
    rank: 2,
    icon: templeBuddhistIcon,
    tags: [{ amenity: 'place_of_worship', religion: 'buddhist' }],
    label: { en: 'Buddhist temple', ne: 'गुम्बा' },
    words: { en: ['monastery', 'gumba', 'stupa'], ne: ['विहार', 'स्तूप'] },
  },
  {
    id: 'church',
    category: 'religious',
    rank: 2,
    icon: churchIcon,
    tags: [{ amenity: 'place_of_worship', religion: 'christian' }],
    label: { en: 'Church', ne: 'चर्च' },
    words: { en: [], ne: ['गिर्जाघर'] },
  },
  {
    id: 'mosque',
    category: 'religious',
    rank: 2,
    icon: mosqueIcon,
    tags: [{ amenity: 'place_of_worship', religion: 'muslim' }],
    label: { en: 'Mosque', ne: 'मस्जिद' },
    words: { en: ['masjid'], ne: [] },
  },
  {
    id: 'place_of_worship',
    category: 'religious',
    rank: 2,
    icon: selfImprovementIcon,
    tags: [{ amenity: 'place_of_worship' }],
    label: { en: 'Place of worship', ne: 'धार्मिक स्थल' },
    words: { en: ['shrine'], ne: [] },
  },
  {
    id: 'ward_office',
    category: 'government',
    rank: 2,
    icon: homeWorkIcon,
    tags: [{ amenity: 'ward office' }, { office: 'government', admin_level: '9' }],
    label: { en: 'Ward office', ne: 'वडा कार्यालय' },
    words: { en: [], ne: [] },
  },
  {
    id: 'government_office',
    category: 'government',
    rank: 2,
    icon: assuredWorkloadIcon,
    tags: [{ office: 'government' }, { amenity: 'public_office' }, { amenity: 'townhall' }],
    label: { en: 'Government office', ne: 'सरकारी कार्यालय' },
    words: { en: [], ne: [] },
  },
  {
    id: 'post_office',
    category: 'government',
    rank: 2,
    icon: mailIcon,
    tags: [{ amenity: 'post_office' }],
    label: { en: 'Post office', ne: 'हुलाक कार्यालय' },
    words: { en: ['mail'], ne: [] },
  },
  {
    id: 'court',
    category: 'government',
    rank: 2,
    icon: gavelIcon,
    tags: [{ amenity: 'courthouse' }],
    label: { en: 'Court', ne: 'अदालत' },
    words: { en: [], ne: [] },
  },
  {
    id: 'prison',
    category: 'government',
    rank: 2,
    icon: lockIcon,
    tags: [{ amenity: 'prison' }],
    label: { en: 'Prison', ne: 'कारागार' },
    words: { en: ['jail'], ne: ['जेल'] },
  },
  {
    id: 'barracks',
    category: 'government',
    rank: 2,
    icon: militaryTechIcon,
    tags: [{ landuse: 'military' }, { military: 'barracks' }],
    label: { en: 'Barracks', ne: 'ब्यारेक' },
    words: { en: ['army', 'military'], ne: ['सेना'] },
  },
  {
    id: 'bus_station',
    category: 'transport',
    rank: 2,
    icon: directionsBusIcon,
    tags: [{ amenity: 'bus_station' }],
    label: { en: 'Bus station', ne: 'बस पार्क' },
    words: { en: ['bus park', 'bus stop'], ne: ['बिसौनी'] },
  },
  {
    id: 'taxi',
    category: 'transport',
    rank: 2,
    icon: localTaxiIcon,
    tags: [{ amenity: 'taxi' }],
    label: { en: 'Taxi stand', ne: 'ट्याक्सी स्ट्यान्ड' },
    words: { en: ['cab'], ne: [] },
  },
  {
    id: 'fuel',
    category: 'transport',
    rank: 2,
    icon: localGasStationIcon,
    tags: [{ amenity: 'fuel' }],
    label: { en: 'Fuel station', ne: 'पेट्रोल पम्प' },
    words: { en: ['petrol pump', 'diesel'], ne: ['इन्धन'] },
  },
  {
    id: 'airport',
    category: 'transport',
    rank: 2,
    icon: flightIcon,
    tags: [{ aeroway: 'aerodrome' }, { aeroway: 'heliport' }],
    label: { en: 'Airport', ne: 'विमानस्थल' },
    words: { en: [], ne: ['एयरपोर्ट'] },
  },
  {
    id: 'ferry',
    category: 'transport',
    rank: 2,
    icon: directionsBoatIcon,
    tags: [{ amenity: 'ferry_terminal' }],
    label: { en: 'Boat landing', ne: 'डुङ्गा घाट' },
    words: { en: ['ferry'], ne: ['डुंगा'] },
  },
  {
    id: 'railway_station',
    category: 'transport',
    rank: 2,
    icon: trainIcon,
    tags: [{ railway: 'station' }],
    label: { en: 'Railway station', ne: 'रेल स्टेसन' },
    words: { en: ['train'], ne: [] },
  },
  {
    id: 'water_point',
    category: 'other',
    rank: 3,
    icon: waterDropIcon,
    tags: [
      { amenity: 'drinking_water' },
      { amenity: 'drinking water' },
      { amenity: 'water_point' },
      { man_made: 'water_tap' },
      { man_made: 'water_well' },
    ],
    label: { en: 'Water point', ne: 'खानेपानी' },
    words: { en: ['drinking water', 'tap', 'well'], ne: ['धारा', 'इनार', 'पानी'] },
  },
  {
    id: 'water_tank',
    category: 'other',
    rank: 3,
    icon: propaneTankIcon,
    tags: [{ man_made: 'storage_tank' }, { emergency: 'water_tank' }],
    label: { en: 'Storage tank', ne: 'ट्याङ्की' },
    words: { en: ['water tank'], ne: ['पानी ट्यांकी'] },
  },
  {
    id: 'toilets',
    category: 'other',
    rank: 3,
    icon: wcIcon,
    tags: [{ amenity: 'toilets' }],
    label: { en: 'Toilets', ne: 'शौचालय' },
    words: { en: ['restroom'], ne: ['चर्पी'] },
  },
  {
    id: 'shelter',
    category: 'other',
    rank: 3,
    icon: roofingIcon,
    tags: [{ amenity: 'shelter' }],
    label: { en: 'Shelter', ne: 'प्रतीक्षालय' },
    words: { en: [], ne: ['पाटी'] },
  },
  {
    id: 'social_facility',
    category: 'other',
    rank: 3,
    icon: volunteerActivismIcon,
    tags: [{ amenity: 'social_facility' }, { amenity: 'social_centre' }],
    label: { en: 'Social care', ne: 'सामाजिक सेवा' },
    words: { en: ['care home'], ne: ['आश्रम'] },
  },
  {
    id: 'ngo',
    category: 'other',
    rank: 3,
    icon: handshakeIcon,
    tags: [{ office: 'ngo' }],
    label: { en: 'NGO', ne: 'गैरसरकारी संस्था' },
    words: { en: ['charity'], ne: [] },
  },
  {
    id: 'park',
    category: 'other',
    rank: 3,
    icon: parkIcon,
    tags: [{ leisure: 'park' }],
    label: { en: 'Park', ne: 'पार्क' },
    words: { en: ['garden'], ne: ['उद्यान'] },
  },
  {
    id: 'media',
    category: 'other',
    rank: 3,
    icon: radioIcon,
    tags: [{ amenity: 'studio' }, { office: 'newspaper' }],
    label: { en: 'Media', ne: 'सञ्चार माध्यम' },
    words: { en: ['radio', 'television', 'newspaper'], ne: ['रेडियो', 'पत्रिका'] },
  },
  {
    id: 'museum',
    category: 'other',
    rank: 3,
    icon: museumIcon,
    tags: [{ tourism: 'museum' }],
    label: { en: 'Museum', ne: 'सङ्ग्रहालय' },
    words: { en: [], ne: ['संग्रहालय'] },
  },
  {
    id: 'hotel',
    category: 'other',
    rank: 3,
    icon: hotelIcon,
    tags: [{ tourism: 'hotel' }, { tourism: 'guest_house' }],
    label: { en: 'Hotel', ne: 'होटल' },
    words: { en: ['guest house', 'lodge'], ne: ['लज'] },
  },
  {
    id: 'restaurant',
    category: 'other',
    rank: 3,
    icon: restaurantIcon,
    tags: [{ amenity: 'restaurant' }],
    label: { en: 'Restaurant', ne: 'रेस्टुरेन्ट' },
    words: { en: ['food'], ne: ['भोजनालय'] },
  },
  {
    id: 'supplies',
    category: 'other',
    rank: 3,
    icon: storefrontIcon,
    tags: [{ shop: 'wholesale' }, { shop: 'gas' }],
    label: { en: 'Supply depot', ne: 'आपूर्ति डिपो' },
    words: { en: ['wholesale', 'cooking gas'], ne: ['थोक', 'ग्यास'] },
  },
];
