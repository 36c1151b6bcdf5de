import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { MANIFEST_FILE } from '@modules/published/file-names';
import type { Page } from '@playwright/test';

import { type Dataset, datasetIn, reviseDataset } from '../revise-dataset';
import { expect, test as base } from './fixtures';

const NOTE = 'Use the side gate';

// Pads the dataset past SQLite's page cache, so that pages reach the file before the commit.
// Large pages reduce the write count, since writes are slow in an incognito context.
const GROW_SQL = `UPDATE places SET address = hex(zeroblob(400)) WHERE rowid <= 1000;
  PRAGMA page_size = 65536; VACUUM`;

const press = (page: Page, name: string) => page.getByRole('button', { name, exact: true }).click();
const goTo = (page: Page, name: string) => page.getByRole('tab', { name }).click();

const test = base.extend<{ update: { origin: string; older: Dataset; newer: Dataset } }>({
  /** The app on Settings with one edit, and a backend that has just got a newer dataset. */
  async update({ app, city, page, serve }, provide, { outputDir }) {
    const publish = ({ manifest, bytes }: Dataset) => {
      mkdirSync(outputDir, { recursive: true });
      writeFileSync(path.join(outputDir, manifest.url), bytes);
      writeFileSync(path.join(outputDir, MANIFEST_FILE), JSON.stringify(manifest));
    };
    const older = datasetIn(city.publishedDir);
    const newer = reviseDataset(older, GROW_SQL);
    publish(older);
    const { url: origin } = await serve({ DATA_DIR: outputDir });
    await page.context().route('**/tiles/**', (route) => route.abort());
    await app.open(`/place?id=${city.hospitalId}`, { origin, position: null });
    await press(page, 'Edit');
    await page.getByRole('textbox', { name: 'Note' }).fill(NOTE);
    await press(page, 'Save');
    await expect(page).toHaveURL(/\/place/);
    await page.goto(`${origin}/settings`);
    await expect(page.getByText(older.manifest.version)).toBeVisible();
    publish(newer);
    await provide({ origin, older, newer });
  },
});

test.use({ serviceWorkers: 'block' });

async function expectUpdate(page: Page, { manifest }: Dataset) {
  await press(page, 'Check for updates');
  await expect(page.getByText('1,000 changed')).toBeVisible();
  await expect(page.getByText(manifest.version)).toBeVisible();
}

async function expectFailure(page: Page, detail: string) {
  await press(page, 'Check for updates');
  const alert = page.getByRole('alert').filter({ hasText: 'Update failed, try later' });
  await expect(alert).toContainText(detail);
}

async function expectAfterRestart(page: Page, origin: string, { manifest }: Dataset) {
  await page.goto(`${origin}/edits`);
  await expect(page.getByText(NOTE)).toBeVisible();
  await goTo(page, 'Settings');
  await expect(page.getByText(manifest.version)).toBeVisible();
}

/** Holds a statement back from SQLite's worker until the action is done. */
async function onceBeforeSql(page: Page, keyword: string, action: () => Promise<void>) {
  await page.exposeFunction('beforeSql', action);
  await page.evaluate((start) => {
    const { postMessage } = Worker.prototype;
    Worker.prototype.postMessage = async function (message) {
      if (message.data?.source?.startsWith(start)) {
        Worker.prototype.postMessage = postMessage;
        await Reflect.get(window, 'beforeSql')();
      }
      postMessage.call(this, message);
    };
  }, keyword);
}

test('acceptance check 11: an update changes the version and keeps edits', async ({
  page,
  update: { origin, newer },
}) => {
  await expectUpdate(page, newer);
  await goTo(page, 'My Edits');
  await expect(page.getByText(NOTE)).toBeVisible();
  await expectAfterRestart(page, origin, newer);
});

test('each failed download says so and changes nothing', async ({ context, page, update }) => {
  const { origin, older, newer } = update;
  const answer = (file: string, reply: object) =>
    page.route(`**/${file}`, (route) => route.fulfill(reply));

  await answer(newer.manifest.url, { status: 500 });
  await expectFailure(page, 'did not answer');
  await answer(newer.manifest.url, { body: Buffer.from(newer.bytes.slice(0, 100_000)) });
  await expectFailure(page, 'not a whole update');
  await context.setOffline(true);
  await expectFailure(page, 'did not answer');
  await context.setOffline(false);
  await answer(MANIFEST_FILE, { contentType: 'text/html', body: '<h1>Sign in to Wi-Fi</h1>' });
  await expectFailure(page, 'sign in first');
  await expectAfterRestart(page, origin, older);
});

test('a full disk loses nothing, and the update works once there is room', async ({
  context,
  page,
  update: { origin, older, newer },
}) => {
  const devtools = await context.newCDPSession(page);
  const fillDisk = async () => {
    await devtools.send('Storage.overrideQuotaForOrigin', { origin, quotaSize: 1 });
  };
  const freeDisk = () => devtools.send('Storage.overrideQuotaForOrigin', { origin });

  await fillDisk();
  await expectFailure(page, 'may be full');
  await freeDisk();
  await expectAfterRestart(page, origin, older);

  await onceBeforeSql(page, 'ATTACH', fillDisk);
  await expectFailure(page, 'may be full');
  await freeDisk();
  await expectUpdate(page, newer);
  await expectAfterRestart(page, origin, newer);
});

test('a tab killed in mid-update leaves the old data whole', async ({ context, page, update }) => {
  const { origin, older, newer } = update;
  await onceBeforeSql(page, 'COMMIT', () => page.close());
  await Promise.all([page.waitForEvent('close'), press(page, 'Check for updates')]);

  const revived = await context.newPage();
  await expectAfterRestart(revived, origin, older);
  await expectUpdate(revived, newer);
});

test('a second tab waits with the emergency numbers, then takes over', async ({
  app,
  city,
  context,
  page,
}) => {
  await app.open('/settings');
  await expect(page.getByText(city.manifest.version)).toBeVisible();
  const second = await context.newPage();
  await second.goto(page.url());
  await expect(second.getByText('Najik is open in another tab')).toBeVisible();
  await expect(second.getByText('Ambulance')).toBeVisible();
  await page.close();
  await expect(second.getByText(city.manifest.version)).toBeVisible();
});

test('the web app asks for persistent storage', async ({ app, context, page }) => {
  await context.addInitScript(
    'StorageManager.prototype.persist = async () => (window.asked = true)'
  );
  await app.open('/settings');
  await expect.poll(() => page.evaluate('window.asked')).toBe(true);
});
