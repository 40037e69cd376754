/* eslint-disable no-empty-pattern -- Playwright reads a fixture's dependencies from its object pattern. */
import { test as baseTest, expect, type BrowserContext } from '@playwright/test';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { WELCOME_DISMISSAL } from '../../../src/config/welcome';
import { findChromium } from '../../../dev/server/chromium';
import type { TestAccount } from '../../support/testServer';
import { createDevice, type Device } from './device';
import { createFakeCamera, type FakeCamera } from './fakeCamera';
import { startTestSite, type TestSite } from './testSite';

interface TestFixtures {
  /** With `true`, a signed-out app opens on the welcome page. */
  isFirstLaunch: boolean;
  /** A new, empty account on the server. */
  account: TestAccount;
  /** The phone around `page`. */
  device: Device;
  /** Returns another phone, with storage of its own. */
  addDevice: () => Promise<Device>;
  /** Uncaught errors of every device. The test fails unless this is empty at its end. */
  pageErrors: Error[];
}

interface WorkerFixtures {
  site: TestSite;
  camera: FakeCamera;
}

export const test = baseTest.extend<TestFixtures, WorkerFixtures>({
  site: [
    async ({}, provide) => {
      const site = await startTestSite();
      await provide(site);
      await site.close();
    },
    { scope: 'worker' },
  ],

  camera: [
    async ({}, provide) => {
      const directory = await mkdtemp(path.join(tmpdir(), 'benchtag-camera-'));
      await provide(await createFakeCamera(path.join(directory, 'camera.y4m')));
      await rm(directory, { recursive: true });
    },
    { scope: 'worker' },
  ],

  launchOptions: [
    ({ camera }, provide) => provide({ executablePath: findChromium(), args: camera.launchArguments }),
    { scope: 'worker' },
  ],

  baseURL: ({ site }, provide) => provide(site.url),

  isFirstLaunch: [false, { option: true }],

  storageState: ({ site, isFirstLaunch }, provide) =>
    provide({
      cookies: [],
      origins: isFirstLaunch ? [] : [{ origin: site.url, localStorage: [WELCOME_DISMISSAL] }],
    }),

  pageErrors: async ({}, provide) => {
    const errors: Error[] = [];
    await provide(errors);
    expect(errors, 'uncaught errors in the page').toEqual([]);
  },

  context: async ({ context, camera, pageErrors }, provide) => {
    await camera.removeImage();
    collectErrors(context, pageErrors);
    await provide(context);
  },

  account: async ({ site }, provide) => provide(await site.server.registerAccount()),

  device: ({ page, site }, provide) => provide(createDevice(page, site)),

  addDevice: async ({ browser, site, pageErrors }, provide) => {
    const contexts: BrowserContext[] = [];
    await provide(async () => {
      const context = await browser.newContext();
      contexts.push(context);
      collectErrors(context, pageErrors);
      return createDevice(await context.newPage(), site);
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});

function collectErrors(context: BrowserContext, errors: Error[]): void {
  context.on('weberror', (webError) => errors.push(webError.error()));
}

export { expect };
