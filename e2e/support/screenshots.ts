import { expect, type Page } from '@playwright/test';

import type { Role } from '@/domain/types';

import { type Credentials, signIn } from './api';
import { PHONE_VIEWPORT } from './phone';

const OUTPUT_DIRECTORY = 'screenshots';
const RENDER_DELAY_MS = 250;

const VARIANTS = [
  { suffix: 'dark', colorScheme: 'dark', viewport: PHONE_VIEWPORT, fontScale: 1 },
  { suffix: 'light', colorScheme: 'light', viewport: { width: 430, height: 932 }, fontScale: 1 },
  { suffix: 'small', colorScheme: 'light', viewport: { width: 360, height: 740 }, fontScale: 1.3 },
] as const;

const demoCredentials = new Map<Role, Credentials>();

/** A capture that writes must switch the phone offline first, to leave the demo shop as it is. */
export async function signInToDemo(role: Role = 'owner'): Promise<Credentials> {
  // Only an address's newest code is valid, and another worker may be signing in too.
  await expect(async () => {
    demoCredentials.set(role, demoCredentials.get(role) ?? (await signIn(`${role}@example.com`)));
  }).toPass();
  return demoCredentials.get(role)!;
}

/** A browser has no system font scale, so each text node is enlarged as a phone would. */
function scaleText(fontScale: number) {
  for (const element of document.querySelectorAll<HTMLElement>(
    'div[dir], h1[dir], input, textarea',
  )) {
    const isText = element.getAttribute('dir') === 'auto' || !element.hasAttribute('dir');
    const isCapped =
      parseFloat(getComputedStyle(element).fontSize) >= 28 || element.closest('[role=tab], nav');
    if (isText) element.style.zoom = String(isCapped ? Math.min(fontScale, 1.15) : fontScale);
  }
}

/** Writes `<name>-dark` (390 wide), `-light` (430 wide) and `-small` (360 wide, 130% text). */
export async function captureScreen(page: Page, name: string) {
  for (const { suffix, colorScheme, viewport, fontScale } of VARIANTS) {
    await page.setViewportSize(viewport);
    await page.emulateMedia({ colorScheme });
    await page.evaluate(scaleText, fontScale);
    await page.waitForTimeout(RENDER_DELAY_MS);
    await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${name}-${suffix}.png` });
  }
  await page.evaluate(scaleText, 1);
  await page.setViewportSize(PHONE_VIEWPORT);
  // FlashList throws if a row's layout event arrives after the next step has removed that row.
  await page.waitForTimeout(RENDER_DELAY_MS);
}
