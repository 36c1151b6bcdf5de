import type { LonLat } from '@modules/city/model';
import { expect, type Page, test as base } from '@playwright/test';

import type { CityName } from '../../dev/ensure-city';
import { ensureWebBuild } from '../../dev/ensure-web-build';
import { type Backend, startBackend } from '../../dev/start-backend';
import type { Settings } from '../../src/hooks/use-settings';
import { testCity } from '../cities';
import { CITY_FACTS } from '../city-facts';

export { expect };

const BUILD_TIMEOUT_MS = 900_000;

/** What the browser or the test runner says of its own accord, such as of a request made offline. */
const NOT_THE_APP = /^Failed to load resource|blocked by Playwright/;

interface OpenOptions {
  /** The city's centre unless given. Null leaves the permission ungranted. */
  position?: LonLat | null;
  accuracyM?: number;
  /** `welcomed: false` gives a first launch. */
  settings?: Partial<Settings>;
  /** Another backend's address, from `serve`. */
  origin?: string;
}

async function prepareCity(name: CityName) {
  const { city, ...published } = await testCity(name);
  const facts = CITY_FACTS[name];
  const hospital = city.places.find((place) => place.id === facts.hospitalId)!;
  return {
    ...published,
    ...facts,
    name,
    data: city,
    hospital,
    webDir: await ensureWebBuild(published.publishedDir),
  };
}

function driverFor(page: Page, city: TestCity, defaultOrigin: string) {
  const context = page.context();
  const moveTo = ([longitude, latitude]: LonLat, accuracy = 10) =>
    context.setGeolocation({ longitude, latitude, accuracy });
  return {
    moveTo,
    async open(
      path = '/',
      { position = city.centre, accuracyM, settings, origin = defaultOrigin }: OpenOptions = {}
    ) {
      if (position) {
        await context.grantPermissions(['geolocation']);
        await moveTo(position, accuracyM);
      }
      const saved = JSON.stringify({ version: 1, state: { welcomed: true, ...settings } });
      await context.addInitScript((value) => {
        if (location.host && !localStorage.getItem('najik.settings'))
          localStorage.setItem('najik.settings', value);
      }, saved);
      await page.goto(origin + path);
    },
    tab: (name: string) => page.getByRole('tab', { name }).click(),
    /** Collects the links that the app opens, instead of opening them. Call it before `open`. */
    async catchLinks() {
      const links: string[] = [];
      await context.exposeFunction('linkOpened', (url: string) => links.push(url));
      await context.addInitScript('window.open = (url) => void window.linkOpened(url)');
      return links;
    },
  };
}

export type TestCity = Awaited<ReturnType<typeof prepareCity>>;

interface TestFixtures {
  app: ReturnType<typeof driverFor>;
  /** Starts a backend of the test's own, which it may stop or give other settings. */
  serve: (settings?: Record<string, string>) => Promise<Backend>;
  /** Warnings and errors so far. Any that a test leaves in here fail it. */
  consoleProblems: string[];
}

interface WorkerFixtures {
  cityName: CityName;
  city: TestCity;
  backend: Backend;
}

export const test = base.extend<TestFixtures, WorkerFixtures>({
  cityName: ['practice-town', { option: true, scope: 'worker' }],
  city: [
    async ({ cityName }, provide) => provide(await prepareCity(cityName)),
    { scope: 'worker', timeout: BUILD_TIMEOUT_MS },
  ],
  backend: [
    async ({ city }, provide) => {
      const backend = await startBackend({ DATA_DIR: city.publishedDir, WEB_DIR: city.webDir });
      await provide(backend);
      await backend.stop();
    },
    { scope: 'worker' },
  ],

  app: ({ page, city, backend }, provide) => provide(driverFor(page, city, backend.url)),

  async serve({ city }, provide) {
    const started: Backend[] = [];
    await provide(async (settings) => {
      started.push(
        await startBackend({ DATA_DIR: city.publishedDir, WEB_DIR: city.webDir, ...settings })
      );
      return started.at(-1)!;
    });
    await Promise.all(started.map((backend) => backend.stop()));
  },

  consoleProblems: [
    async ({ context }, provide) => {
      const problems: string[] = [];
      context.on('weberror', (event) => problems.push(String(event.error())));
      context.on('console', (message) => {
        const isProblem = ['warning', 'error'].includes(message.type());
        if (isProblem && !NOT_THE_APP.test(message.text())) problems.push(message.text());
      });
      await provide(problems);
      expect(problems).toEqual([]);
    },
    { auto: true },
  ],
});
