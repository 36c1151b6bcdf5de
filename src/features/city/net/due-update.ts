import { BACKEND_URL } from '@/constants/config';
import { settingsStoreOf } from '@/hooks/use-settings';
import type { Connection, Services } from '@/services/services';

import { updateLogOf } from '../storage/update-log';
import type { UpdateTrigger } from './run-update';

const CHECK_EVERY_MS = 7 * 24 * 60 * 60 * 1000;

/** What the app should now ask of the server without being told to, if anything. */
export function dueUpdate(services: Services, { online, wifi }: Connection): UpdateTrigger | null {
  if (!online || !BACKEND_URL) return null;
  const { lastAskedAt, held } = updateLogOf(services).getState();
  // Time counts in both directions, or a clock set back by years would block checks for years.
  const waitedMs = lastAskedAt
    ? Math.abs(services.now().getTime() - Date.parse(lastAskedAt))
    : Infinity;
  if (waitedMs >= CHECK_EVERY_MS) return 'schedule';
  return held && (wifi || !settingsStoreOf(services).getState().wifiOnly) ? 'resume' : null;
}
