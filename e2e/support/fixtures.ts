import path from 'node:path';

import { test as base, type Page } from '@playwright/test';
import express from 'express';

import { DEV_SETTINGS_KEY, DEV_SETTINGS_VERSION, type DevSettings } from '../../dev/devSettings';
import { listenOnLoopback } from '../../dev/listenOnLoopback';
import { loadDataset, type Dataset } from '../../dev/mock-upstream/dataset';
import type { ScenarioName } from '../../dev/mock-upstream/scenarios';
import { startBackend, type Backend } from './startBackend';

const EXPORT_DIRECTORY = path.resolve('dev/dist');
const SAFE_AREA_INSETS = { top: 47, bottom: 34 };

interface TestFixtures {
  scenario: ScenarioName;
  /** The dev settings at the first page load. */
  devSettings: Partial<DevSettings>;
  backend: Backend;
}

interface WorkerFixtures {
  /** Unset: the sample network. */
  captureDirectory: string | undefined;
  dataset: Dataset;
  appUrl: string;
}

/** Changes the stored dev settings. They apply from the next page load. */
export async function storeDevSettings(page: Page, settings: Partial<DevSettings>) {
  await page.evaluate(
    ([key, changes]) => {
      const stored = JSON.parse(localStorage.getItem(key) ?? '{}');
      localStorage.setItem(key, JSON.stringify({ ...stored, state: { ...stored.state, ...changes } }));
    },
    [DEV_SETTINGS_KEY, settings] as const,
  );
}

/** Each test gets its own mock and server, because the server caches upstream responses. */
export const test = base.extend<TestFixtures, WorkerFixtures>({
  scenario: ['fixed', { option: true }],
  devSettings: [{}, { option: true }],
  captureDirectory: [undefined, { option: true, scope: 'worker' }],

  dataset: [
    ({ captureDirectory }, provide) => provide(loadDataset(captureDirectory)),
    { scope: 'worker', timeout: 120_000 },
  ],

  appUrl: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads the dependencies from this pattern.
    async ({}, provide) => {
      const app = express()
        .use(express.static(EXPORT_DIRECTORY, { dotfiles: 'allow' }))
        .use((_request, response) => response.sendFile('index.html', { root: EXPORT_DIRECTORY }));
      const server = await listenOnLoopback(app);
      await provide(server.url);
      server.close();
    },
    { scope: 'worker' },
  ],

  backend: async ({ dataset, scenario, appUrl }, provide) => {
    const backend = await startBackend(dataset, scenario, appUrl);
    await provide(backend);
    await backend.stop();
  },

  baseURL: ({ appUrl }, provide) => provide(appUrl),

  storageState: async ({ appUrl, backend, devSettings }, provide) => {
    const state = { isTagVisible: false, apiUrl: backend.apiUrl, ...devSettings };
    const value = JSON.stringify({ state, version: DEV_SETTINGS_VERSION });
    await provide({
      cookies: [],
      origins: [{ origin: appUrl, localStorage: [{ name: DEV_SETTINGS_KEY, value }] }],
    });
  },

  page: async ({ page, context }, provide) => {
    const session = await context.newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });
    await provide(page);
  },
});
