import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { basename } from 'node:path';

import { SingleBar } from 'cli-progress';

const CHUNK_BYTES = 1 << 20;

/** Streams a file under a progress bar. The bar shows only on a terminal. */
export async function* readWithProgress(path: string, step: string): AsyncGenerator<Buffer> {
  const bar = new SingleBar({
    format: '  {bar} {percentage}%  {file}: {step}',
    barsize: 20,
    clearOnComplete: true,
  });
  bar.start((await stat(path)).size, 0, { file: basename(path), step });
  try {
    for await (const chunk of createReadStream(path, { highWaterMark: CHUNK_BYTES })) {
      yield chunk;
      bar.increment(chunk.length);
    }
  } finally {
    bar.stop();
  }
}
