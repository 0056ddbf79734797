/** Renders the whole app, with real routes and stores, over stand-ins for the device. */
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';

import type { Mutation, Role } from '@/domain/types';
import { Outbox } from '@/offline/outbox';
import { ReplicaStorage } from '@/offline/replicaStorage';
import { serializeValue } from '@/offline/storedValues';
import { RuntimeProvider } from '@/screens/shell/RuntimeProvider';
import { useFeedbackStore } from '@/stores/feedback';
import { SESSION_KEY } from '@/stores/session';

import { createTestMember, createTestReplica, MEMBER_ID, NOW, type TestRows } from './builders';
import { createTestDevice, type TestDeviceOptions } from './testServices';

type TestDevice = ReturnType<typeof createTestDevice>;

export interface RenderOptions extends TestDeviceOptions {
  path?: string;
  role?: Role;
  rows?: TestRows;
  /** Writes that are waiting in the outbox when the app starts. */
  pendingMutations?: Mutation[];
  session?: 'signed_in' | 'needs_setup' | 'signed_out';
}

async function prepareDevice(options: RenderOptions): Promise<TestDevice> {
  const { role = 'owner', rows, pendingMutations = [], session = 'signed_in' } = options;
  const device = createTestDevice(options);
  const { storage, secureStore } = device.services;
  if (session === 'signed_out') return device;
  const memberId = session === 'signed_in' ? MEMBER_ID : null;
  await secureStore.writeSecret(
    SESSION_KEY,
    serializeValue({ token: 'test-token', email: 'member@example.com', memberId }),
  );
  await new ReplicaStorage(storage, MEMBER_ID).saveSnapshot({
    replica: createTestReplica({ members: [createTestMember({ role })], ...rows }),
    cursor: 'test-cursor',
    acknowledgedIds: [],
    clockOffsetMs: 0,
  });
  const outbox = new Outbox(storage, MEMBER_ID);
  for (const mutation of pendingMutations) await outbox.appendEntry(mutation);
  return device;
}

/** Lets pending promises and short timers finish. */
export async function flushUpdates() {
  await act(() => jest.advanceTimersByTimeAsync(20));
}

async function mountApp({ services }: TestDevice, path: string) {
  useFeedbackStore.setState({ toast: null, confirmation: null });
  const view = renderRouter('src/app', {
    initialUrl: path,
    wrapper: ({ children }) => (
      <RuntimeProvider services={services} apiUrl="https://api.test">
        {children}
      </RuntimeProvider>
    ),
  });
  await flushUpdates();
  await flushUpdates();
  return view;
}

/** The device is offline unless `routes` is given, so each write stays in the outbox. */
export async function renderApp(options: RenderOptions = {}) {
  jest.useFakeTimers({ now: new Date(NOW) });
  jest.clearAllTimers();
  const device = await prepareDevice(options);
  let view = await mountApp(device, options.path ?? '/');
  return {
    services: device.services,
    getPathname: () => view.getPathname(),
    /** The type and payload of each write in the stored outbox. */
    async readOutbox() {
      const outbox = new Outbox(device.services.storage, MEMBER_ID);
      await outbox.loadEntries([]);
      return outbox.pendingEntries.map(({ mutation: { type, payload } }) => ({ type, payload }));
    },
    async scanCode(code: string) {
      await waitFor(() => expect(device.scanListeners.size).toBe(1));
      act(() => device.scanListeners.forEach((listener) => listener(code)));
      await flushUpdates();
    },
    /** Starts the app again from what the device has stored. */
    async restartApp(path = '/') {
      view.unmount();
      jest.clearAllTimers();
      view = await mountApp(device, path);
    },
  };
}

/** Presses the last match, which is the one in the topmost sheet. */
export async function pressControl(
  name: string | RegExp,
  role: 'button' | 'radio' | 'tab' | 'checkbox' = 'button',
) {
  fireEvent.press(screen.getAllByRole(role, { name }).at(-1)!);
  await flushUpdates();
}

export async function fillField(label: string | RegExp, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await flushUpdates();
}

/** Chooses `value` in a `SelectField`, which on iOS opens a sheet first. */
export async function selectOption(label: string, value: string) {
  const wheelButton = screen.queryByRole('combobox', { name: label });
  const isWheel = process.env.EXPO_OS === 'ios' && wheelButton;
  if (isWheel) fireEvent.press(wheelButton);
  fireEvent(screen.getAllByLabelText(label).at(-1)!, 'valueChange', value);
  await flushUpdates();
  // An option may replace its own field, which closes the sheet.
  if (isWheel && screen.queryByRole('button', { name: 'Done' })) await pressControl('Done');
}
