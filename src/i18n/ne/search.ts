import type { search as english } from '../en/search';

export const search: typeof english = {
  label: 'स्थान खोज्नुहोस्',
  shortLabel: 'खोज',
  close: 'खोज बन्द गर्नुहोस्',
  results: 'खोजका नतिजा',
  matches_one: '{{count}} नतिजा',
  matches_other: '{{count}} नतिजा',
  nearMatches_one: '{{count}} मिल्दोजुल्दो नतिजा',
  nearMatches_other: '{{count}} मिल्दाजुल्दा नतिजा',
  near: '“{{typed}}” भेटिएन। सबैभन्दा मिल्दो हिज्जे “{{query}}” हो।',
  showOnMap: 'नक्सामा हेर्नुहोस्',
  inEmergency: 'आपत् परेमा फोन गर्नुहोस्',
  hidden: {
    count_one: 'तपाईंको फिल्टरले {{count}} नतिजा लुकाएको छ',
    count_other: 'तपाईंको फिल्टरले {{count}} नतिजा लुकाएको छ',
    showing_one: 'फिल्टरबाहिरको {{count}} नतिजा देखाइएको छ',
    showing_other: 'फिल्टरबाहिरका {{count}} नतिजा देखाइएका छन्',
    show_one: 'देखाउनुहोस्',
    show_other: 'देखाउनुहोस्',
    hide_one: 'लुकाउनुहोस्',
    hide_other: 'लुकाउनुहोस्',
    clear: 'फिल्टर हटाउनुहोस्',
  },
  nothing: {
    title: '“{{typed}}” सँग मिल्ने स्थान भेटिएन',
    body: 'हिज्जे जाँच्नुहोस्, वा एउटा शब्दको सुरुका अक्षर मात्र लेख्नुहोस्।',
  },
  ideas: {
    title: 'के खोज्ने?',
    note: 'स्थानको नाम वा किसिम नेपाली वा अङ्ग्रेजीमा लेख्नुहोस्। सिग्नल नभए पनि खोज्न मिल्छ।',
  },
};
