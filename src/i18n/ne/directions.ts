import type { directions as english } from '../en/directions';

export const directions: typeof english = {};
