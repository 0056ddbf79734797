import { act, screen, within } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Keyboard, Modal, Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

import { confirmAction, showToast } from '@/stores/feedback';
import { flushUpdates, pressControl, renderApp } from '@/testing/renderApp';

const DATE_SHEET_CONTROL = { name: 'Next month' };

async function openDateSheet() {
  await renderApp({ path: '/items/new' });
  await pressControl(/^Acquired on/);
}

function openConfirmation() {
  act(() => void confirmAction({ title: 'Test title', message: 'Test', confirmLabel: 'Confirm' }));
}

afterEach(() => jest.restoreAllMocks());

test('a toast shows once, in the topmost of two sheets', async () => {
  await openDateSheet();
  openConfirmation();

  act(() => showToast('Test toast'));

  const overlays = screen.UNSAFE_getAllByType(Platform.OS === 'ios' ? FullWindowOverlay : Modal);
  const topmostOverlay = within(overlays.at(-1)!);
  expect(topmostOverlay.getByText('Test title')).toBeOnTheScreen();
  expect(topmostOverlay.getByText('Test toast')).toBeOnTheScreen();
  expect(screen.getAllByText('Test toast', { includeHiddenElements: true })).toHaveLength(1);
});

test('a toast stays on screen after its sheet closes', async () => {
  await openDateSheet();
  act(() => showToast('Test toast'));

  await pressControl('Close');

  expect(screen.getByText('Test toast')).toBeOnTheScreen();
});

test('a sheet is removed from the window while another screen covers its own', async () => {
  await openDateSheet();

  act(() => router.push('/outbox'));
  await flushUpdates();

  expect(
    screen.queryByRole('button', { ...DATE_SHEET_CONTROL, includeHiddenElements: true }),
  ).toBeNull();
});

test('a covered sheet returns with its screen', async () => {
  await openDateSheet();
  act(() => router.push('/outbox'));
  await flushUpdates();

  await pressControl('Back');

  expect(screen.getByRole('button', DATE_SHEET_CONTROL)).toBeOnTheScreen();
});

test('a sheet dismisses the keyboard on iOS, and leaves that to the modal on Android', async () => {
  await renderApp();
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  openConfirmation();

  expect(dismissKeyboard).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 1 : 0);
});
