import type { CityProfile } from '@modules/city/profile';

/**
 * The town borrows Australia's numbering plan, whose regulator (ACMA) keeps (02) 5550 xxxx and
 * (02) 7010 xxxx for fiction. They pass validation, and a call to one reaches nobody.
 */
export const TOWN_PROFILE: CityProfile = {
  id: 'practice-town',
  name: { en: 'Junelipur', ne: 'जुनेलीपुर' },
  boundaryId: 'relation/1',
  wardAdminLevel: 9,
  country: 'AU',
  areaCode: '2',
  timeZone: 'Asia/Kathmandu',
  languages: ['ne', 'en'],
  emergencyLines: [
    { id: 'police', number: '+61270100100', label: { en: 'Police', ne: 'प्रहरी' } },
    { id: 'fire', number: '+61270100101', label: { en: 'Fire', ne: 'दमकल' } },
    { id: 'ambulance', number: '+61270100102', label: { en: 'Ambulance', ne: 'एम्बुलेन्स' } },
    { id: 'traffic', number: '+61270100103', label: { en: 'Traffic police', ne: 'ट्राफिक प्रहरी' } },
    { id: 'children', number: '+61270101098', label: { en: 'Child helpline', ne: 'बाल हेल्पलाइन' } },
    { id: 'women', number: '+61270101145', label: { en: 'Women’s helpline', ne: 'महिला हेल्पलाइन' } },
  ],
  driveSpeedsKmh: {
    trunk: 40,
    primary: 32,
    secondary: 26,
    tertiary: 22,
    unclassified: 18,
    residential: 15,
    living_street: 10,
    service: 10,
    track: 8,
  },
  walkSpeedKmh: 4.5,
  credits: [],
  fictional: true,
};
