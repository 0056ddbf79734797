/** `npm run dev`: the API with the demo shop, the phone bundler, and the browser preview. */
import { spawn } from 'node:child_process';
import { existsSync } from 'node:fs';
import { networkInterfaces } from 'node:os';
import { setTimeout as sleep } from 'node:timers/promises';

import concurrently from 'concurrently';

const PYTHON = 'server/.venv/bin/python';
const API_PORT = 8000;
const PHONE_PORT = 8081;
const PREVIEW_PORT = 8082;
const HEALTH_POLL_INTERVAL_MS = 300;

function findLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  return (
    addresses.find((entry) => entry?.family === 'IPv4' && !entry.internal)?.address ?? 'localhost'
  );
}

async function waitUntilHealthy(): Promise<void> {
  const isHealthy = (): Promise<boolean> =>
    fetch(`http://127.0.0.1:${API_PORT}/health`).then(
      (response) => response.ok,
      () => false,
    );
  while (!(await isHealthy())) await sleep(HEALTH_POLL_INTERVAL_MS);
}

async function startDevelopment(): Promise<void> {
  if (!existsSync(PYTHON)) {
    console.error("server/.venv is missing. Install the server's packages as the README shows.");
    process.exit(1);
  }
  // The phone reaches the API over the LAN.
  const server = spawn(
    PYTHON,
    ['-m', 'dev.server', '--host', '0.0.0.0', '--port', String(API_PORT)],
    {
      stdio: 'inherit',
    },
  );
  const exitWithServer = (code: number | null): never => process.exit(code ?? 1);
  server.once('exit', exitWithServer);
  await waitUntilHealthy();
  server.off('exit', exitWithServer);

  const lanAddress = findLanAddress();
  console.log(`
  On a phone on this network, open in Expo Go:  exp://${lanAddress}:${PHONE_PORT}
  Browser preview:                              http://localhost:${PREVIEW_PORT}
  Sign in as owner@example.com, sales@example.com or stock@example.com. The code is printed here.
`);
  const { result } = concurrently(
    [
      {
        name: 'phone',
        command: `expo start --port ${PHONE_PORT}`,
        env: { NODE_ENV: 'development', FINEGRAM_API_URL: `http://${lanAddress}:${API_PORT}` },
      },
      {
        name: 'preview',
        command: `expo start dev --web --port ${PREVIEW_PORT}`,
        env: { BROWSER: 'none', EXPO_PUBLIC_API_URL: `http://localhost:${API_PORT}` },
      },
    ],
    { killOthersOn: ['failure', 'success'] },
  );
  await result.catch(() => (process.exitCode = 1));
  server.kill();
}

void startDevelopment();
