import { expect, test } from 'vitest';

import { unshippableSources } from '../unshippable-sources';

test("finds our dev and test files in a source map, and not a library's", () => {
  const strays = ['/dev/stand-ins/simulation.ts', '\\test\\cities.ts', '/src/i18n/__tests__/a.ts'];
  const shipped = [
    '/index.tsx',
    '/src/services/device/links.ts',
    '/node_modules/a/dev/__tests__/b.js',
  ];
  expect(unshippableSources([...shipped, ...strays])).toEqual(
    strays.map((path) => path.replaceAll('\\', '/'))
  );
});
