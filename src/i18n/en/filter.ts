export const filter = { linkUnknown: 'Not in this city, so left out of the filter: {{unknown}}' };
