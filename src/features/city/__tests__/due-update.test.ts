import { settingsStoreOf } from '@/hooks/use-settings';
import type { Connection } from '@/services/services';

import { hostOf } from '../../../../test/app/dataset-host';
import { launch, relaunch, TOWN } from '../../../../test/app/launch';
import { reviseDataset } from '../../../../test/revise-dataset';
import { dueUpdate } from '../net/due-update';

const NEXT = reviseDataset(TOWN);
const WIFI = { online: true, wifi: true };
const MOBILE = { online: true, wifi: false };
const UNKNOWN = { online: true, wifi: null };

const on = (connection: Connection) => ({
  network: { connection: async () => connection, watch: () => () => {} },
});
const onDay = (day: number) => ({ now: () => new Date(Date.UTC(2027, 0, 1) + day * 86_400_000) });

describe('the automatic check', () => {
  it('is due at first, but never offline', async () => {
    const { services } = await launch();
    expect(dueUpdate(services, WIFI)).toBe('schedule');
    expect(dueUpdate(services, { online: false, wifi: false })).toBeNull();
  });

  it.each([
    [6.99, null],
    [7, 'schedule'],
    [-0.05, null],
    [-3650, 'schedule'],
  ])('%d days after one that failed, gives %s', async (day, due) => {
    const phone = await launch(onDay(0));
    await expect(phone.update('schedule')).rejects.toThrow('Network request failed');
    expect(dueUpdate((await relaunch(phone, onDay(day))).services, WIFI)).toBe(due);
  });
});

describe('Wi-Fi only', () => {
  it.each([
    ['schedule', WIFI, 'installed'],
    ['schedule', MOBILE, 'held'],
    ['schedule', UNKNOWN, 'held'],
    ['check', MOBILE, 'held'],
    ['check', UNKNOWN, 'installed'],
    ['insist', MOBILE, 'installed'],
  ] as const)('%s on %j ends as %s', async (trigger, connection, type) => {
    const fetch = hostOf(NEXT);
    const phone = await launch({ fetch, ...on(connection) });
    expect(await phone.update(trigger)).toMatchObject({ type });
    expect(fetch).toHaveBeenCalledTimes(type === 'held' ? 1 : 2);
  });

  it('lets a held update go on with Wi-Fi, after a restart and with no second check', async () => {
    const first = await launch({ fetch: hostOf(NEXT), ...on(MOBILE) });
    await first.update('schedule');
    expect(dueUpdate(first.services, MOBILE)).toBeNull();

    const fetch = hostOf(NEXT);
    const phone = await relaunch(first, { fetch, ...on(WIFI) });
    expect(dueUpdate(phone.services, WIFI)).toBe('resume');
    expect(await phone.update('resume')).toMatchObject({ type: 'installed' });
    expect(fetch).toHaveBeenCalledTimes(1);
    expect(dueUpdate(phone.services, WIFI)).toBeNull();
  });

  it('lets a held update go on once it is switched off', async () => {
    const phone = await launch({ fetch: hostOf(NEXT), ...on(MOBILE) });
    await phone.update('schedule');
    settingsStoreOf(phone.services).setState({ wifiOnly: false });
    expect(dueUpdate(phone.services, MOBILE)).toBe('resume');
    expect(await phone.update('resume')).toMatchObject({ type: 'installed' });
  });
});
