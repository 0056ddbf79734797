/** Exports the Android and iOS bundles, and fails if either holds a development or test module. */
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

const OUTPUT_DIRECTORY = 'dist';
const PLATFORMS = ['android', 'ios'];
const FORBIDDEN_SOURCE = /^\/(dev|e2e|simulation|benchmarks|src\/testing)\/|^\/src\/.*\.test\./;

function listBundledSources(platform: string): string[] {
  const directory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap((fileName) => {
      const sourceMap: unknown = JSON.parse(readFileSync(path.join(directory, fileName), 'utf8'));
      return z.object({ sources: z.array(z.string()) }).parse(sourceMap).sources;
    });
}

const exportOptions = [
  ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
  ...['--source-maps', '--output-dir', OUTPUT_DIRECTORY],
  // Hermes ships no compiler for Linux on Arm.
  ...(process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : []),
];
execFileSync('expo', ['export', ...exportOptions], {
  stdio: ['ignore', 'ignore', 'inherit'],
  env: { FINEGRAM_API_URL: 'https://finegram.example.com', ...process.env },
});

for (const platform of PLATFORMS) {
  const sources = listBundledSources(platform);
  // Without this, a change in how paths are written would let every bundle pass.
  if (!sources.includes('/src/App.tsx')) {
    throw new Error(`the ${platform} source map does not list /src/App.tsx`);
  }
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(`the ${platform} bundle holds ${forbiddenSources.join(', ')}`);
  }
  console.log(`${platform}: ${sources.length} modules, none from development or tests`);
}
