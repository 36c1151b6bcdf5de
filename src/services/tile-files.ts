/** One city's map tiles on the device, by `z/x/y`. */
export interface TileFiles {
  /** Where react-native-maps finds them. Empty in a browser. */
  readonly folderUri: string;
  /** Null when the tile is not there. */
  sizeOf(key: string): Promise<number | null>;
  /** As a data URI, which a web view can show too. Null when the tile is not there. */
  read(key: string): Promise<string | null>;
  /** Whole or not at all. */
  write(key: string, png: Uint8Array): Promise<void>;
  remove(key: string): Promise<void>;
  freeBytes(): Promise<number>;
  /** Asks the system not to clear the tiles when it runs short of space. */
  protect(): Promise<void>;
}
