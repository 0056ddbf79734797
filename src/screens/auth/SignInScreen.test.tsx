import { act, screen } from '@testing-library/react-native';

import {
  createTestBranch,
  createTestBusiness,
  createTestMember,
  createTestPage,
  MEMBER_ID,
} from '@/testing/builders';
import { fillField, pressControl, renderApp } from '@/testing/renderApp';
import { createErrorResponse, type TestRoutes } from '@/testing/testServices';

const SIGNED_IN_ROUTES: TestRoutes = {
  'POST /auth/start': () => ({ expiresInSeconds: 600 }),
  'POST /auth/verify': () => ({ token: 'test-token', memberId: MEMBER_ID }),
  'GET /sync': () =>
    createTestPage({
      businesses: [createTestBusiness()],
      branches: [createTestBranch()],
      members: [createTestMember()],
    }),
};

async function submitEmail(routes?: TestRoutes, email = 'member@example.com') {
  const app = await renderApp({ session: 'signed_out', routes });
  await fillField('E-mail', email);
  await pressControl('Sign in');
  return app;
}

test('a malformed e-mail gets a field error and requests no code', async () => {
  const startSignIn = jest.fn();

  await submitEmail({ 'POST /auth/start': startSignIn }, 'member@');

  expect(screen.getByText('Enter an e-mail address like name@example.com')).toBeOnTheScreen();
  expect(startSignIn).not.toHaveBeenCalled();
});

test('without a connection it says so and keeps the e-mail', async () => {
  await submitEmail();

  expect(screen.getByText(/Can't reach Finegram/)).toBeOnTheScreen();
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('member@example.com');
});

test('the sixth digit signs a member in and opens Home', async () => {
  await submitEmail(SIGNED_IN_ROUTES);

  await fillField('6-digit code', '123456');

  expect(await screen.findByText('Sales today')).toBeOnTheScreen();
});

test('a first-time user is taken to Business setup', async () => {
  const app = await submitEmail({
    ...SIGNED_IN_ROUTES,
    'POST /auth/verify': () => ({ token: 'test-token', memberId: null }),
  });

  await fillField('6-digit code', '123456');

  expect(app.getPathname()).toBe('/setup');
});

test.each(['012 345', 'Valid for 10 minutes: 012345.'])(
  'pasting "%s" sends its code with the normalized e-mail',
  async (text) => {
    const bodies: unknown[] = [];
    const verifyCode = async (request: Request) => {
      bodies.push(await request.json());
      return { token: 'test-token', memberId: null };
    };
    await submitEmail(
      { ...SIGNED_IN_ROUTES, 'POST /auth/verify': verifyCode },
      ' Member+Shop@Example.com ',
    );

    await fillField('6-digit code', text);

    expect(bodies).toEqual([{ email: 'member+shop@example.com', code: '012345' }]);
  },
);

test.each([
  ['code_incorrect', "That code isn't right."],
  ['code_expired', 'This code has expired.'],
])('%s shows its message and empties the cells', async (code, message) => {
  await submitEmail({
    ...SIGNED_IN_ROUTES,
    'POST /auth/verify': () => createErrorResponse(401, code, message),
  });

  await fillField('6-digit code', '123456');

  expect(screen.getByRole('alert', { name: message })).toBeOnTheScreen();
  expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('');
});

test('after a server failure the same code can be tried again', async () => {
  const verifyCode = jest
    .fn()
    .mockReturnValueOnce(createErrorResponse(503, 'unavailable', 'Finegram is unavailable.'))
    .mockReturnValue({ token: 'test-token', memberId: null });
  const app = await submitEmail({ ...SIGNED_IN_ROUTES, 'POST /auth/verify': verifyCode });
  await fillField('6-digit code', '123456');

  await pressControl('Try again');

  expect(app.getPathname()).toBe('/setup');
});

test('a new code is offered after 30 seconds, and restarts the timer', async () => {
  const startSignIn = jest.fn(() => ({ expiresInSeconds: 600 }));
  await submitEmail({ 'POST /auth/start': startSignIn });
  expect(screen.queryByRole('button', { name: 'Send a new code' })).toBeNull();

  await act(() => jest.advanceTimersByTimeAsync(30_100));
  await pressControl('Send a new code');

  expect(startSignIn).toHaveBeenCalledTimes(2);
  expect(screen.getByText('Send a new code in 30 s')).toBeOnTheScreen();
});

test('"Use another e-mail" returns to the typed address', async () => {
  await submitEmail(SIGNED_IN_ROUTES);

  await pressControl('Use another e-mail');

  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('member@example.com');
});

test.each([
  [403, 'member_removed', "You're no longer on this shop's staff."],
  [401, 'unauthenticated', 'Your sign-in has expired.'],
])('a sync answered with %i %s signs out and explains why', async (status, code, explanation) => {
  await renderApp({ routes: { 'GET /sync': () => createErrorResponse(status, code, 'Refused.') } });

  expect(await screen.findByText(explanation)).toBeOnTheScreen();
  expect(screen.getByLabelText('E-mail')).toBeOnTheScreen();
});
