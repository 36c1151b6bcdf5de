import { compareVersions, FORMAT_VERSION } from '@modules/city/dataset-version';
import { type Manifest, MAX_MANIFEST_CHARS, readManifest } from '@modules/city/manifest';

import { BACKEND_URL, MANIFEST_URL } from '@/constants/config';
import { settingsStoreOf } from '@/hooks/use-settings';
import type { Services } from '@/services/services';

import { blaming } from '../core/update-error';
import type { UpdateSummary } from '../core/update-summary';
import { cityStoreOf, opened } from '../storage/city-store';
import type { DatasetFile } from '../storage/install-dataset';
import { readBundled } from '../storage/load-city';
import { updateLogOf } from '../storage/update-log';
import { download } from './download';

export type UpdateTrigger =
  /** This release of the app ships a newer dataset than the stored one. */
  | 'release'
  | 'schedule'
  /** Nothing holds back any longer an update that waited for Wi-Fi. */
  | 'resume'
  /** "Check for updates". */
  | 'check'
  /** "Download now", on whatever connection there is. */
  | 'insist';

export type UpdateOutcome =
  | { readonly type: 'current' | 'needsNewerApp' | 'held' }
  | { readonly type: 'installed'; readonly summary: UpdateSummary };

export function isNewer(services: Services, { version }: Manifest): boolean {
  const { meta } = opened(cityStoreOf(services).getState()).published;
  return compareVersions(version, meta.version) > 0;
}

async function fetchManifest(services: Services): Promise<Manifest> {
  const log = updateLogOf(services);
  const now = services.now().toISOString();
  log.setState({ lastAskedAt: now });
  const bytes = await download(services, MANIFEST_URL, MAX_MANIFEST_CHARS);
  const text = new TextDecoder().decode(bytes);
  const manifest = await blaming('damaged', async () => readManifest(text));
  log.setState({ lastCheckedAt: now });
  return manifest;
}

/** Where the device cannot tell Wi-Fi from mobile data, a tap downloads and a schedule does not. */
async function mayDownload(services: Services, trigger: UpdateTrigger): Promise<boolean> {
  if (trigger === 'insist' || !settingsStoreOf(services).getState().wifiOnly) return true;
  return (await services.network.connection()).wifi ?? trigger === 'check';
}

async function install(services: Services, file: DatasetFile): Promise<UpdateOutcome> {
  return { type: 'installed', summary: await cityStoreOf(services).getState().install(file) };
}

/** `onProgress` gets the share downloaded, in whole hundredths. */
export async function runUpdate(
  services: Services,
  trigger: UpdateTrigger,
  onProgress: (share: number) => void
): Promise<UpdateOutcome> {
  if (trigger === 'release') {
    onProgress(1);
    return install(services, await readBundled(services));
  }

  const log = updateLogOf(services);
  const { held } = log.getState();
  const manifest = trigger === 'resume' && held ? held : await fetchManifest(services);
  log.setState({ held: null });
  if (!isNewer(services, manifest)) return { type: 'current' };
  if (manifest.formatVersion > FORMAT_VERSION) return { type: 'needsNewerApp' };
  if (!(await mayDownload(services, trigger))) {
    log.setState({ held: manifest });
    return { type: 'held' };
  }

  onProgress(0);
  const bytes = await download(services, `${BACKEND_URL}/${manifest.url}`, manifest.bytes, (got) =>
    onProgress(Math.floor((got / manifest.bytes) * 100) / 100)
  );
  return install(services, { manifest, bytes });
}
