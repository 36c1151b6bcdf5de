import type { insight as english } from '../en/insight';

export const insight: typeof english = {
  empty: 'यो फिल्टरसँग मिल्ने कुनै स्थान छैन',
  categories_one: '{{count}} वर्ग',
  categories_other: '{{count}} वर्ग',
  byCategory: 'वर्गअनुसार',
  byKind: 'किसिमअनुसार',
  hint: 'स्थानहरू नक्सामा हेर्न कुनै पनि पट्टी थिच्नुहोस्।',
  bar_one: '{{name}}: {{count}} स्थान',
  bar_other: '{{name}}: {{count}} स्थान',
  phone: {
    title: 'फोन नम्बर भएका',
    percent: '{{percent}}%',
    share_one: '{{count}} स्थानमध्ये {{part}}',
    share_other: '{{count}} स्थानमध्ये {{part}}',
    spoken: 'फोन नम्बर भएका: {{percent}}%, {{share}}',
  },
  wards: {
    title: 'वडाअनुसार',
    top: 'वडाअनुसार · शीर्ष {{top}}',
    all: 'सबै वडा',
    count_one: '{{count}} वडा',
    count_other: '{{count}} वडा',
    rest: 'बाँकी सबै',
    map: 'मिल्ने स्थानको सङ्ख्याअनुसार रङ भरिएको वडाहरूको नक्सा',
    empty_one: 'मिल्ने स्थान नभएको {{count}} वडा',
    empty_other: 'मिल्ने स्थान नभएका {{count}} वडा',
    emptyNote: 'मिल्ने स्थान भएका नजिकका वडा हेर्न कुनै वडा थिच्नुहोस्।',
  },
};
