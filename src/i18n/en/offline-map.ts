export const offlineMap = {};
