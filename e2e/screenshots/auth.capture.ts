import { createEmail, readSignInCode, TestBusiness } from '../support/api';
import { findText, pressButton, test } from '../support/phone';
import { captureScreen } from '../support/screenshots';
import { enterEmail } from '../support/signIn';

test('sign-in and setup', async ({ openPhone }) => {
  const email = createEmail();
  const page = await openPhone();
  await captureScreen(page, 'auth/sign-in');

  await enterEmail(page, email);
  const code = await readSignInCode(email);
  await page.getByLabel('6-digit code').fill('482');
  await captureScreen(page, 'auth/code');
  await page.getByLabel('6-digit code').fill(code === '000000' ? '000001' : '000000');
  await findText(page, "That code isn't right").waitFor();
  await captureScreen(page, 'auth/wrong-code');

  await page.getByLabel('6-digit code').fill(code);
  await page.getByLabel('Business name').waitFor();
  await captureScreen(page, 'auth/setup');
  await pressButton(page, 'Open my shop');
  await findText(page, 'Joining a shop').scrollIntoViewIfNeeded();
  await captureScreen(page, 'auth/setup-errors');
});

test('a removed member', async ({ openPhone }) => {
  const business = await TestBusiness.create();
  const credentials = await business.addMember('sales');
  const page = await openPhone({ credentials });
  await business.pushMutation('remove_member', { id: credentials.memberId! });
  await page.getByLabel('E-mail').waitFor();
  await captureScreen(page, 'auth/removed');
});
