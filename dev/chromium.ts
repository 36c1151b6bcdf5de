import type { LaunchOptions } from '@playwright/test';
import which from 'which';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** The browser that CHROMIUM names, else one on the PATH, else an installed Google Chrome. */
export function chromiumOptions(): LaunchOptions {
  const executablePath =
    process.env.CHROMIUM ?? NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  // With no display, Chromium would emulate a GPU, which costs more than drawing without one.
  return {
    args: ['--disable-gpu'],
    ...(executablePath ? { executablePath } : { channel: 'chrome' }),
  };
}
