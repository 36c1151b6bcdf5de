import type { TileFiles } from '../tile-files';

function dataUriOf(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result as string);
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

export function openTileFiles(cityId: string): TileFiles {
  const name = `najik-tiles-${cityId}`;
  const find = async (key: string): Promise<Blob | undefined> =>
    (await caches.match(`/${key}`, { cacheName: name }))?.blob();
  return {
    folderUri: '',
    sizeOf: async (key) => (await find(key))?.size ?? null,
    async read(key) {
      const blob = await find(key);
      return blob ? dataUriOf(blob) : null;
    },
    async write(key, png) {
      const response = new Response(png.slice(), { headers: { 'Content-Type': 'image/png' } });
      await (await caches.open(name)).put(`/${key}`, response);
    },
    async remove(key) {
      await (await caches.open(name)).delete(`/${key}`);
    },
    async freeBytes() {
      const { quota = Infinity, usage = 0 } = await navigator.storage.estimate();
      return quota - usage;
    },
    async protect() {
      await navigator.storage.persist();
    },
  };
}
