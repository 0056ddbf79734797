import { screen } from '@testing-library/react-native';

import { MEMBER_ID } from '@/testing/builders';
import { fillField, pressControl, renderApp, selectOption } from '@/testing/renderApp';
import { GERMAN_LOCALE } from '@/testing/testServices';

test("setup sends the device's currency and time zone, and the tax rate in its locale", async () => {
  const bodies: unknown[] = [];
  const createBusiness = async (request: Request) => {
    bodies.push(await request.json());
    return { memberId: MEMBER_ID };
  };
  const app = await renderApp({
    session: 'needs_setup',
    locale: GERMAN_LOCALE,
    routes: { 'POST /businesses': createBusiness },
  });

  await fillField('Business name', ' Test business ');
  await fillField('Tax rate', '7,5');
  await pressControl('Before old gold', 'radio');
  await pressControl('Percent', 'radio');
  await pressControl('Open my shop');

  expect(bodies).toEqual([
    {
      name: 'Test business',
      branchName: 'Main branch',
      currency: 'EUR',
      taxRatePct: '7.5',
      taxBase: 'before_exchange',
      makingMode: 'percent',
      timeZone: 'Europe/Berlin',
    },
  ]);
  expect(app.getPathname()).toBe('/');
});

test('each invalid field gets its own error', async () => {
  await renderApp({ session: 'needs_setup', locale: { ...GERMAN_LOCALE, currencyCode: null } });

  await fillField('Tax rate', '101');
  await pressControl('Open my shop');

  expect(screen.getByText("Enter your shop's name")).toBeOnTheScreen();
  expect(screen.getByText('Choose a currency')).toBeOnTheScreen();
  expect(screen.getByText('Enter at most 100')).toBeOnTheScreen();
});

test('the GST note shows only for INR', async () => {
  await renderApp({ session: 'needs_setup' });
  expect(screen.getByText(/Indian GST/)).toBeOnTheScreen();

  await selectOption('Currency', 'AED');

  expect(screen.queryByText(/Indian GST/)).toBeNull();
});

test('a failed request is shown and keeps what was typed', async () => {
  await renderApp({ session: 'needs_setup' });

  await fillField('Business name', 'Test business');
  await fillField('Tax rate', '3');
  await pressControl('Open my shop');

  expect(screen.getByText(/Can't reach Finegram/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Business name')).toHaveDisplayValue('Test business');
});

test('signing out asks before discarding typed text, then returns to sign-in', async () => {
  const app = await renderApp({ session: 'needs_setup' });
  await fillField('Business name', 'Test business');

  await pressControl('Sign out');
  await pressControl('Discard');

  expect(app.getPathname()).toBe('/sign-in');
});
