import path from 'node:path';

import { writeMarkerImages } from './marker-images';
import { ROOT, runMain } from './processes';
import { exportRelease } from './release-export';

runMain(async () => {
  // Hermes publishes no compiler for Linux on Arm.
  const flags = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
  await writeMarkerImages();
  await exportRelease(['android', 'ios'], path.join(ROOT, 'dist/phones'), flags);
  if (!process.env.EXPO_PUBLIC_BACKEND_URL) {
    console.log(
      'EXPO_PUBLIC_BACKEND_URL is not set, so these bundles use only what they ship with.'
    );
  }
});
