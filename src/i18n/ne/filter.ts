import type { filter as english } from '../en/filter';

export const filter: typeof english = {
  linkUnknown: 'यो सहरमा नभएकाले फिल्टरमा राखिएन: {{unknown}}',
};
