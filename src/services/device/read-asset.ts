import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

export async function readAsset(asset: number): Promise<Uint8Array<ArrayBuffer>> {
  const { localUri, name } = await Asset.fromModule(asset).downloadAsync();
  if (!localUri) throw new Error(`The app's file "${name}" could not be read.`);
  return new File(localUri).bytes();
}
