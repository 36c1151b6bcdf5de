import type { city as english } from '../en/city';

export const city: typeof english = {};
