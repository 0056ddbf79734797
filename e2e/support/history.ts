import type { Page } from '@playwright/test';

/** Leaves history requests pending until the returned function is called, and then fails them. */
export async function holdHistoryRequests(page: Page): Promise<() => void> {
  let failRequests = () => {};
  const failure = new Promise<void>((resolve) => {
    failRequests = resolve;
  });
  await page.route('**/history/**', async (route) => {
    await failure;
    await route.fulfill({ status: 500, headers: { 'Access-Control-Allow-Origin': '*' } });
  });
  return failRequests;
}
