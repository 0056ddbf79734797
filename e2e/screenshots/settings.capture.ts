import { randomUUID } from 'node:crypto';

import { createEmail, TestBusiness } from '../support/api';
import { findText, pressButton, setSwitches, test } from '../support/phone';
import { captureScreen, signInToDemo } from '../support/screenshots';

const LONG_NAME = 'Test jewellers and goldsmiths, north market wholesale branch';

test("the owner's settings", async ({ openPhone }) => {
  const page = await openPhone({ credentials: await signInToDemo(), path: '/settings' });
  await captureScreen(page, 'settings/owner');
  for (const [rowName, captureName] of [
    [/^Business profile/, 'profile'],
    [/^Tax and pricing/, 'pricing'],
    [/^Staff/, 'staff'],
    [/^Branches/, 'branches'],
    [/^Reorder levels/, 'reorder-levels'],
  ] as const) {
    await pressButton(page, rowName);
    await captureScreen(page, `settings/${captureName}`);
    await pressButton(page, 'Back');
  }

  await setSwitches(page, { isOffline: true });
  await pressButton(page, /^Reorder levels/);
  await pressButton(page, /^Rings/);
  await page.getByRole('textbox', { name: 'Reorder level' }).fill('12');
  await captureScreen(page, 'settings/reorder-level');
  await pressButton(page, 'Save');
  await page.getByRole('heading', { name: 'Rings' }).waitFor({ state: 'hidden' });
  await pressButton(page, 'Back');
  await pressButton(page, 'Sign out');
  await captureScreen(page, 'settings/sign-out');
});

test("a staff member's settings", async ({ openPhone }) => {
  const page = await openPhone({
    credentials: await signInToDemo('sales'),
    path: '/settings',
    switches: { location: 'denied' },
  });
  await captureScreen(page, 'settings/staff-member');
});

test('sheets and long names', async ({ openPhone }) => {
  const business = await TestBusiness.create({ name: LONG_NAME, branchName: LONG_NAME });
  const email = createEmail();
  await business.pushMutation('invite_member', {
    id: randomUUID(),
    email,
    name: LONG_NAME,
    role: 'stock',
  });
  const page = await openPhone({ credentials: business.owner, path: '/settings' });
  await pressButton(page, /^Currency/);
  await captureScreen(page, 'settings/currency');
  await pressButton(page, 'Close');

  await pressButton(page, /^Reorder levels/);
  await captureScreen(page, 'settings/reorder-levels-empty');
  await pressButton(page, 'Back');

  await pressButton(page, /^Branches/);
  await pressButton(page, /BR1/);
  await captureScreen(page, 'settings/branch-actions');
  await pressButton(page, 'Close');
  await pressButton(page, 'Back');

  await pressButton(page, /^Staff/);
  await pressButton(page, 'Invite staff');
  await captureScreen(page, 'settings/invite');
  await pressButton(page, 'Close');
  await pressButton(page, new RegExp(email));
  await captureScreen(page, 'settings/member');
  await pressButton(page, 'Close');
  await setSwitches(page, { isOffline: true });
  await findText(page, 'Connect to invite staff').waitFor();
  await captureScreen(page, 'settings/staff-offline');
});
