/** The `openPhone` fixture: the preview at phone size, with its own storage for each call. */
import { test as baseTest, type BrowserContext, expect, type Page } from '@playwright/test';

import { serializeValue } from '@/offline/storedValues';

import type { Switches } from '../../dev/preview/switches';

import { API_URL, PREVIEW_URL } from './addresses';
import type { Credentials } from './api';

interface PhoneOptions {
  /** Omit them for a fresh install. */
  credentials?: Credentials;
  path?: string;
  switches?: Partial<Switches>;
  locale?: string;
}

export type OpenPhone = (options?: PhoneOptions) => Promise<Page>;

export const PHONE_VIEWPORT = { width: 390, height: 844 };

export const test = baseTest.extend<{ openPhone: OpenPhone }>({
  openPhone: async ({ browser }, provideFixture) => {
    const contexts: BrowserContext[] = [];
    const pageErrors: Error[] = [];
    await provideFixture(async ({ credentials, path = '/', switches, locale = 'en-IN' } = {}) => {
      const localStorage = [
        {
          name: 'switches',
          value: JSON.stringify({ state: { apiUrl: API_URL, ...switches }, version: 0 }),
        },
      ];
      if (credentials) localStorage.push({ name: 'session', value: serializeValue(credentials) });
      const context = await browser.newContext({
        baseURL: PREVIEW_URL,
        viewport: PHONE_VIEWPORT,
        deviceScaleFactor: 1.5,
        hasTouch: true,
        locale,
        timezoneId: 'Asia/Kolkata',
        reducedMotion: 'reduce',
        storageState: { cookies: [], origins: [{ origin: PREVIEW_URL, localStorage }] },
      });
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', (error) => pageErrors.push(error));
      await page.goto(path);
      await page.getByRole('heading').first().waitFor({ timeout: 60_000 });
      if (!switches?.isOffline)
        await expect(page.getByRole('heading', { name: 'Opening your shop' })).toBeHidden();
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(pageErrors).toEqual([]);
  },
});

export async function setSwitches(page: Page, switches: Partial<Switches>) {
  await page.evaluate((values) => window.device.setSwitches(values), switches);
}

/** Waits for a scanner to be open, then shows it `code`. */
export async function scanCode(page: Page, code: string) {
  await page.waitForFunction((value) => window.device.scanCode(value), code);
}

/** Presses the last match, which is the one in the topmost sheet. */
export async function pressButton(page: Page, name: string | RegExp) {
  await page.getByRole('button', { name, exact: true }).last().click();
}

/** Screens behind the current one stay mounted, and this leaves their text out. */
export function findText(page: Page, text: string | RegExp) {
  return page.getByText(text).filter({ visible: true }).last();
}

export { expect };
