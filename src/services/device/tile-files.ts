import { Directory, File, Paths } from 'expo-file-system';

import type { TileFiles } from '../tile-files';

export function openTileFiles(cityId: string): TileFiles {
  const folder = new Directory(Paths.document, 'tiles', cityId);
  return {
    // react-native-maps adds a slash of its own.
    folderUri: folder.uri.replace(/\/$/, ''),
    async sizeOf(key) {
      const file = new File(folder, key);
      return file.exists ? file.size : null;
    },
    async read(key) {
      const file = new File(folder, key);
      return file.exists ? `data:image/png;base64,${await file.base64()}` : null;
    },
    async write(key, png) {
      const draft = new File(folder, `${key}.part`);
      draft.create({ intermediates: true, overwrite: true });
      draft.write(png);
      draft.moveSync(new File(folder, key), { overwrite: true });
    },
    async remove(key) {
      const file = new File(folder, key);
      if (file.exists) file.delete();
    },
    freeBytes: async () => Paths.availableDiskSpace,
    // The system never clears the documents folder.
    protect: async () => {},
  };
}
