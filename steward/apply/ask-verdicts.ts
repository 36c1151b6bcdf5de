import { createInterface } from 'node:readline';

import type { Verdict } from './review';

const VERDICTS: Readonly<Record<string, Verdict>> = { y: 'accepted', n: 'rejected' };

export interface VerdictPrompt {
  readonly ask: () => Promise<Verdict>;
  readonly close: () => void;
}

/** After Ctrl+C or Ctrl+D the answers so far stand, and the other rows are left waiting. */
export function openVerdictPrompt(): VerdictPrompt {
  const terminal = createInterface({
    input: process.stdin,
    output: process.stdout,
    prompt: '  Accept it? y: yes, n: reject, Enter: decide later > ',
  });
  const lines = terminal[Symbol.asyncIterator]();
  let closed = false;
  terminal.once('close', () => (closed = true));
  return {
    async ask() {
      if (!closed) terminal.prompt();
      const { value = '' } = await lines.next();
      return VERDICTS[value.trim().toLowerCase().charAt(0)] ?? null;
    },
    close: () => terminal.close(),
  };
}
