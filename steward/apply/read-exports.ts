import { readFile, stat } from 'node:fs/promises';

import {
  type ExportedEdit,
  type ExportReading,
  MAX_EXPORT_BYTES,
  readEditExport,
} from '@modules/city/edit-export';
import { tidyText } from '@modules/city/edit-fields';
import type { PhoneProfile } from '@modules/city/phones';

const MAX_REFUSALS_SHOWN = 10;

async function readExportFile(path: string, profile: PhoneProfile): Promise<ExportReading> {
  const file = await stat(path);
  if (!file.isFile()) throw new Error('It is not a file.');
  if (file.size === 0) throw new Error('It is empty.');
  if (file.size > MAX_EXPORT_BYTES) {
    throw new Error(`It is over the limit of ${MAX_EXPORT_BYTES / 1e6} MB.`);
  }
  const text = new TextDecoder('utf-8', { fatal: true }).decode(await readFile(path));
  return readEditExport(text, profile);
}

/** Reads every file that it can. Each refusal names its file. */
export async function readExports(
  paths: readonly string[],
  profile: PhoneProfile
): Promise<ExportReading> {
  const edits: ExportedEdit[] = [];
  const refusals: string[] = [];
  for (const path of paths) {
    const reading = await readExportFile(path, profile).catch((error: Error): ExportReading => ({
      edits: [],
      refusals: [error.message],
    }));
    const causes = reading.refusals.slice(0, MAX_REFUSALS_SHOWN);
    const unshown = reading.refusals.length - causes.length;
    if (unshown > 0) causes.push(`and ${unshown} more edits`);
    edits.push(...reading.edits);
    refusals.push(...causes.map((cause) => tidyText(`${path}: ${cause}`)));
  }
  return { edits, refusals };
}
