import type { Locator, Page, Route } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { API_PATH } from '../../../dev/server/apiPath';
import { PDF_PATH } from '../../../dev/server/pdfPath';
import {
  getSwitchKey,
  type DeviceSwitchName,
  type DeviceSwitchValue,
} from '../../../dev/standIns/deviceSwitches';
import { PRINT_FRAME_ID } from '../../../dev/standIns/iframePrinter';
import { getSecureStoreKey } from '../../../dev/standIns/localSecureStore';
import type { Credentials } from '../../../protocol/auth';
import { createHttpAuthApi } from '../../../src/services/api/httpAuthApi';
import { createSession } from '../../../src/services/session/createSession';
import type { KeyValueStore } from '../../../src/types/storage';
import { EXPORT_DIRECTORY } from './exportWebApp';
import { BLANK_PAGE_PATH, type TestSite } from './testSite';

export type Device = ReturnType<typeof createDevice>;

function writeLocalStorage(page: Page, key: string, value: string): Promise<void> {
  return page.evaluate((item) => localStorage.setItem(item.key, item.value), { key, value });
}

function createPageSecureStore(page: Page): KeyValueStore {
  return {
    getItem: (key) => page.evaluate((name) => localStorage.getItem(name), getSecureStoreKey(key)),
    setItem: (key, value) => writeLocalStorage(page, getSecureStoreKey(key), value),
    removeItem: (key) => page.evaluate((name) => localStorage.removeItem(name), getSecureStoreKey(key)),
  };
}

function isBundleUrl(url: URL): boolean {
  return url.protocol === 'http:' && !url.pathname.startsWith(API_PATH);
}

function serveBundleFile(route: Route): Promise<void> {
  const filePath = decodeURIComponent(new URL(route.request().url()).pathname);
  return route.fulfill({
    path: path.join(EXPORT_DIRECTORY, path.extname(filePath) ? filePath : 'index.html'),
  });
}

/** The phone around `page`: its keychain, network, permissions, pickers, printer and share sheet. */
export function createDevice(page: Page, site: TestSite) {
  const context = page.context();

  function setSwitch<Name extends DeviceSwitchName>(name: Name, value: DeviceSwitchValue<Name>) {
    return writeLocalStorage(page, getSwitchKey(name), value);
  }

  return {
    page,

    /** Call after the app has opened. */
    setSwitch,

    /** Signs in through the API, stores the session as the app does, and opens the app. */
    async openSignedIn({ email, password }: Credentials) {
      await page.goto(BLANK_PAGE_PATH);
      const auth = createHttpAuthApi(site.server.url);
      await createSession({ auth, secureStore: createPageSecureStore(page) }).signIn({ email, password });
      await page.goto('/');
    },

    /** A phone has its bundle and PDF renderer installed, so both work while the API is unreachable. */
    async goOffline() {
      await context.route(isBundleUrl, serveBundleFile);
      await context.route(PDF_PATH, async (route) => route.fulfill({ response: await route.fetch() }));
      await context.setOffline(true);
    },

    goOnline: () => context.setOffline(false),

    /** Denies the camera to the scanner and the photo picker. Call after the app has opened. */
    async denyCamera() {
      await context.clearPermissions();
      await context.grantPermissions(['clipboard-read', 'clipboard-write']);
      await setSwitch('camera', 'denied');
    },

    /** Presses `button`, which opens the camera or the library, and returns `photos` from it. */
    async pickPhotos(button: Locator, photos: Buffer[]) {
      const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), button.click()]);
      await fileChooser.setFiles(
        photos.map((buffer, index) => ({ name: `photo-${index}.jpg`, mimeType: 'image/jpeg', buffer })),
      );
    },

    /** Presses `button`, which opens the file picker, and returns a file from it. */
    async pickFile(button: Locator, { fileName, bytes }: { fileName: string; bytes: Buffer }) {
      const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), button.click()]);
      await fileChooser.setFiles({ name: fileName, mimeType: 'application/octet-stream', buffer: bytes });
    },

    /** Presses `button` and returns the file that it shares. */
    async receiveSharedFile(button: Locator) {
      const [download] = await Promise.all([page.waitForEvent('download'), button.click()]);
      return { fileName: download.suggestedFilename(), bytes: await readFile(await download.path()) };
    },

    /** Presses `button` and returns the HTML that it prints. */
    async receivePrintedHtml(button: Locator) {
      const frame = page.locator(`#${PRINT_FRAME_ID}`);
      await frame.evaluateAll((earlierJobs) => earlierJobs.forEach((job) => job.remove()));
      await button.click();
      return frame.evaluate((job: HTMLIFrameElement) => job.srcdoc);
    },
  };
}
