import { join } from 'node:path';

import { nextVersion } from '@modules/city/dataset-version';
import { createWardFinder, pointOf } from '@modules/city/geometry';
import type { Manifest } from '@modules/city/manifest';
import type { CityData, Place, Ward } from '@modules/city/model';
import { buildStreetGraph } from '@modules/routing/build-graph';
import { packBasemap } from '@modules/tiles/basemap';

import { applyCorrections } from '../corrections/apply-corrections';
import { readCorrectionsFile } from '../corrections/corrections-file';
import { defaultPublishedDir } from '../published-dir';
import { readProfile } from '../read-profile';
import { findProblems, type Problem } from './find-problems';
import { importCity } from './import-city';
import { findDrasticLosses, type PreviousRelease, readPreviousRelease } from './previous-release';
import { publish } from './publish';

export interface BuildOptions {
  readonly cityDir: string;
  readonly sourcesDir?: string;
  readonly outDir?: string;
  readonly allowLoss?: boolean;
  readonly onStep?: (step: string) => void;
}

export interface BuildResult {
  readonly outDir: string;
  readonly manifest: Manifest;
  readonly city: CityData;
  readonly previous: PreviousRelease | null;
  readonly correctionCount: number;
  readonly problems: readonly Problem[];
}

function assignWards(places: readonly Place[], wards: readonly Ward[]): Place[] {
  const findWard = createWardFinder(wards);
  return places.map((place) => ({ ...place, wardId: findWard(pointOf(place))?.id ?? null }));
}

function refuseLosses(losses: readonly string[]): void {
  if (losses.length === 0) return;
  throw new Error(
    [
      'Nothing was published: this build loses much of the published version.',
      ...losses.map((loss) => `  ${loss}`),
      'Check that no source file is missing. If the loss is right, add --allow-loss.',
    ].join('\n')
  );
}

export async function buildCity(options: BuildOptions): Promise<BuildResult> {
  const { cityDir, sourcesDir = join(cityDir, 'sources'), onStep } = options;
  const profile = await readProfile(cityDir);
  const corrections = await readCorrectionsFile(cityDir, profile);
  const outDir = options.outDir ?? defaultPublishedDir(profile);
  const previous = await readPreviousRelease(outDir);
  if (previous && 'city' in previous && previous.city.profile.id !== profile.id) {
    throw new Error(
      `${outDir} holds ${previous.city.profile.name.en}. Give each city its own --out.`
    );
  }
  const now = new Date();
  const version = nextVersion(now, previous?.manifest.version ?? null);

  onStep?.(`Reading ${sourcesDir}`);
  const imported = await importCity(sourcesDir, profile, version);
  const { bounds, wards, localities, sources } = imported;
  const corrected = applyCorrections(imported.places, corrections, {
    bbox: bounds.bbox,
    datasetVersion: version,
  });
  const places = assignWards(corrected.places, wards);
  const meta = { version, publishedAt: now.toISOString(), placeCount: places.length, sources };
  const city = { meta, profile, bounds, wards, localities, places };

  onStep?.('Joining the streets');
  const streetGraph = buildStreetGraph(imported.streets, profile);
  if (previous && !options.allowLoss)
    refuseLosses(findDrasticLosses(previous, { city, streetGraph }));

  onStep?.(`Writing ${outDir}`);
  const basemap = packBasemap(imported.mapFeatures, city);
  const release = { city, streetGraph, basemap };
  const manifest = await publish(outDir, release, previous?.manifest.version ?? null);
  const problems = [
    { title: 'Gaps in the sources', lines: imported.gaps },
    { title: 'Corrections', lines: corrected.findings.map((finding) => finding.message) },
    ...findProblems(places),
  ];
  return { outDir, manifest, city, previous, correctionCount: corrected.appliedCount, problems };
}
