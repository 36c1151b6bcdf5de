import path from 'node:path';

import { writeMarkerImages } from './marker-images';
import { ROOT, runMain } from './processes';
import { exportRelease } from './release-export';

const ADDRESSES = {
  EXPO_PUBLIC_BACKEND_URL: process.env.EXPO_PUBLIC_BACKEND_URL,
  EXPO_PUBLIC_TILE_URL: process.env.EXPO_PUBLIC_TILE_URL,
};

runMain(async () => {
  for (const [name, address] of Object.entries(ADDRESSES)) {
    if (address && !address.startsWith('https://'))
      throw new Error(`${name} must start with https://, since phones block plain HTTP.`);
  }

  // Hermes publishes no compiler for Linux on Arm.
  const flags = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
  await writeMarkerImages();
  await exportRelease(['android', 'ios'], path.join(ROOT, 'dist/phones'), flags);
  if (!ADDRESSES.EXPO_PUBLIC_BACKEND_URL) {
    console.log(
      'EXPO_PUBLIC_BACKEND_URL is not set, so these bundles use only what they ship with.'
    );
  }
});
