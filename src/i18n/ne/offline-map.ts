import type { offlineMap as english } from '../en/offline-map';

export const offlineMap: typeof english = {};
