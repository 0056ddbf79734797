import { screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { createTestItem } from '@/testing/builders';
import { fillField, pressControl, renderApp } from '@/testing/renderApp';

async function renderInventory() {
  await renderApp({ path: '/inventory', rows: { items: [createTestItem()] } });
  return jest.mocked(ScrollView.prototype.scrollTo).mockClear();
}

test('a list returns to its top when the search text changes', async () => {
  const scrollTo = await renderInventory();

  await fillField(screen.getByRole('searchbox').props['aria-label'], 'ring');

  expect(scrollTo).toHaveBeenCalledWith({ x: 0, y: 0, animated: false });
});

test('a list keeps its offset when its frozen tab resumes', async () => {
  const scrollTo = await renderInventory();
  await pressControl('More', 'tab');

  await pressControl('Inventory', 'tab');

  expect(scrollTo).not.toHaveBeenCalled();
});
