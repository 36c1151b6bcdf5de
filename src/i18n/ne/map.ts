import type { map as english } from '../en/map';

export const map: typeof english = {
  name: '{{city}}को नक्सा',
  credit: '© OpenStreetMap योगदानकर्ता',
  you: 'तपाईं भएको ठाउँ',
  roughPosition: 'तपाईं भएको ठाउँ {{distance}} सम्म फरक पर्न सक्छ',
  locate: 'म भएको ठाउँ देखाउनुहोस्',
  zoomIn: 'नक्सा ठूलो पार्नुहोस्',
  zoomOut: 'नक्सा सानो पार्नुहोस्',
  categories: 'नक्सामा देखिने वर्ग',
  madeUp: 'काल्पनिक सहर',
  offline: 'अफलाइन',
  cluster: '{{count}} स्थान: {{kinds}}',
  clusterWithOthers: '{{count}} स्थान: {{kinds}} र अन्य',
  panel: {
    name: 'स्थानहरू',
    height: 'प्यानलको उचाइ',
    low: 'तल झारिएको',
    rest: 'आधा खुला',
    full: 'पूरै खुला',
  },
  preview: {
    close: 'झलक बन्द गर्नुहोस्',
    alsoHere: 'यही ठाउँमा अरू',
  },
  matches: {
    name: 'मिल्ने स्थानहरू',
    nearestFirst: 'सीधा दूरीमा नजिकका पहिले',
    urgentFirst: 'अस्पताल, प्रहरी र दमकल पहिले',
  },
  start: {
    name: 'सुरु गर्ने ठाउँ',
    hint: 'झन्डा ठीक ठाउँमा पर्ने गरी नक्सा सार्नुहोस्, वा टोल छान्नुहोस्।',
    confirm: 'यहाँबाट सुरु गर्नुहोस्',
    chooseArea: 'टोल छान्नुहोस्',
    searchAreas: 'टोल वा वडा',
    noArea: 'त्यो नामको टोल भेटिएन।',
    outside: 'त्यो ठाउँ सहरभन्दा बाहिर छ',
    near: '{{locality}} नजिक',
    open: 'कहाँबाट सुरु गर्ने, छान्नुहोस्',
    clear: 'सुरु गर्ने ठाउँ हटाउनुहोस्',
  },
};
