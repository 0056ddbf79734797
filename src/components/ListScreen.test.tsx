import { act, render, screen } from '@testing-library/react-native';
import { Suspense, use } from 'react';
import { ScrollView } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { ListScreen } from './ListScreen';
import { Text } from './Text';

const INSETS = { top: 0, right: 0, bottom: 0, left: 0 };
const ROWS = [{ id: 'Test row' }];
const PENDING_PROMISE = new Promise(() => undefined);

function Suspender() {
  use(PENDING_PROMISE);
  return null;
}

/** `freezeOnBlur` freezes a screen by suspending it, but is inactive under Jest. */
function TestList({ searchText = '', isFrozen = false }) {
  return (
    <SafeAreaInsetsContext value={INSETS}>
      <Suspense>
        {isFrozen && <Suspender />}
        <ListScreen
          title="Test list"
          rows={ROWS}
          renderRow={({ id }) => <Text>{id}</Text>}
          emptyState={<Text>No rows</Text>}
          scrollResetKey={searchText}
        />
      </Suspense>
    </SafeAreaInsetsContext>
  );
}

function renderList() {
  jest.useFakeTimers();
  render(<TestList />);
  return jest.mocked(ScrollView.prototype.scrollTo).mockClear();
}

test('a list returns to its top when scrollResetKey changes', () => {
  const scrollTo = renderList();

  screen.rerender(<TestList searchText="ring" />);

  expect(scrollTo).toHaveBeenCalledWith({ x: 0, y: 0, animated: false });
});

test('a list keeps its offset when its frozen screen resumes', async () => {
  const scrollTo = renderList();
  await act(async () => screen.rerender(<TestList isFrozen />));

  await act(async () => screen.rerender(<TestList />));

  expect(scrollTo).not.toHaveBeenCalled();
});
