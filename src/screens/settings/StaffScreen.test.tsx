import { screen } from '@testing-library/react-native';

import type { Member, Mutation } from '@/domain/types';
import { createTestMember, createTestPage } from '@/testing/builders';
import { fillField, pressControl, renderApp, selectOption } from '@/testing/renderApp';

const COLLEAGUE = createTestMember({
  id: '1b000000-0000-4000-8000-000000000002',
  name: 'Test colleague',
  email: 'colleague@example.com',
  role: 'sales',
});

/** Returns the writes that reach the server, which answers each with `outcome`. */
async function renderStaff(colleague: Member = COLLEAGUE, outcome: object = { status: 'ok' }) {
  const sentMutations: Mutation[] = [];
  const pushMutations = async (request: Request) => {
    const { mutations } = (await request.json()) as { mutations: Mutation[] };
    sentMutations.push(...mutations);
    return { ...createTestPage(), results: mutations.map(({ id }) => ({ id, ...outcome })) };
  };
  await renderApp({
    path: '/settings/staff',
    rows: { members: [createTestMember(), colleague] },
    routes: { 'POST /sync': pushMutations },
  });
  return sentMutations;
}

async function inviteMember(email: string) {
  await pressControl('Invite staff');
  await fillField('E-mail', email);
  await selectOption('Role', 'stock');
  await pressControl('Send invitation');
}

test('an invitation sends the e-mail and the role, and the name is optional', async () => {
  const sentMutations = await renderStaff();

  await inviteMember('New@Example.com');

  expect(sentMutations).toMatchObject([
    { type: 'invite_member', payload: { email: 'new@example.com', name: null, role: 'stock' } },
  ]);
  expect(screen.getByText('Invited new@example.com')).toBeOnTheScreen();
});

test('an e-mail that is already on the list is refused on its field', async () => {
  const sentMutations = await renderStaff();

  await inviteMember('colleague@example.com');

  expect(
    screen.getByText('colleague@example.com is already on your staff list.'),
  ).toBeOnTheScreen();
  expect(sentMutations).toEqual([]);
});

test("the server's refusal shows in the sheet, which keeps what was typed", async () => {
  await renderStaff(COLLEAGUE, {
    status: 'rejected',
    code: 'limit_exceeded',
    message: 'Too many invitations.',
  });

  await inviteMember('new@example.com');

  expect(screen.getByText('Too many invitations.')).toBeOnTheScreen();
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('new@example.com');
});

test('a role change sends only the role', async () => {
  const sentMutations = await renderStaff();

  await pressControl(/^Test colleague/);
  await selectOption('Role', 'stock');
  await pressControl('Save');

  expect(sentMutations.map(({ payload }) => payload)).toEqual([
    { id: COLLEAGUE.id, role: 'stock' },
  ]);
});

test('a rename sends only the name', async () => {
  const sentMutations = await renderStaff();

  await pressControl(/^Test colleague/);
  await fillField('Name', 'Renamed colleague');
  await pressControl('Save');

  expect(sentMutations.map(({ payload }) => payload)).toEqual([
    { id: COLLEAGUE.id, name: 'Renamed colleague' },
  ]);
});

test('the last owner cannot be demoted', async () => {
  const sentMutations = await renderStaff();

  await pressControl(/^Test member \(you\)/);
  await selectOption('Role', 'sales');
  await pressControl('Save');
  await pressControl('Change my role');

  expect(screen.getByText(/Make someone else owner first/)).toBeOnTheScreen();
  expect(sentMutations).toEqual([]);
});

test.each([
  ['active', 'Remove from staff', 'Remove'],
  ['invited', 'Withdraw invitation', 'Withdraw'],
] as const)(
  'an %s member is removed only after a confirmation',
  async (status, actionLabel, confirmLabel) => {
    const sentMutations = await renderStaff({ ...COLLEAGUE, status });
    await pressControl(/^Test colleague/);

    await pressControl(actionLabel);
    expect(sentMutations).toEqual([]);
    await pressControl(confirmLabel);

    expect(sentMutations).toMatchObject([{ type: 'remove_member', payload: { id: COLLEAGUE.id } }]);
  },
);

test('a removed member is not listed', async () => {
  await renderStaff({ ...COLLEAGUE, status: 'removed' });

  expect(screen.queryByText('Test colleague')).toBeNull();
});

test('offline, the invite button says that it needs a connection', async () => {
  await renderApp({ path: '/settings/staff' });

  expect(screen.getByRole('button', { name: 'Connect to invite staff' })).toBeDisabled();
});
