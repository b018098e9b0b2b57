import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';

import { createTemporaryDirectory, PROJECT_DIRECTORY, runExpo } from './expoCli';

const PLATFORMS = ['ios', 'android'] as const;
const DEVELOPMENT_SOURCE = /^\/(benchmarks|dev|e2e|plugins|scripts|server|test)\/|\.test\.tsx?$/;

const metadataSchema = z.object({
  fileMetadata: z.record(
    z.enum(PLATFORMS),
    z.object({ bundle: z.string(), assets: z.array(z.object({ path: z.string() })) }),
  ),
});
const sourceMapSchema = z.object({ sources: z.array(z.string()) });

const outputDirectory = createTemporaryDirectory();

function readJson(relativePath: string): unknown {
  return JSON.parse(readFileSync(path.join(outputDirectory, relativePath), 'utf8'));
}

function formatTotalSize(relativePaths: readonly string[]): string {
  const byteCount = relativePaths
    .map((relativePath) => statSync(path.join(outputDirectory, relativePath)).size)
    .reduce((sum, size) => sum + size, 0);
  return `${(byteCount / 1e6).toFixed(2)} MB`;
}

// Hermes publishes its Linux compiler for x64 only.
const canCompileBytecode = process.platform !== 'linux' || process.arch === 'x64';
runExpo(
  [
    'export',
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
    ...(canCompileBytecode ? [] : ['--no-bytecode']),
    '--source-maps',
    '--output-dir',
    outputDirectory,
  ],
  PROJECT_DIRECTORY,
);

const { fileMetadata } = metadataSchema.parse(readJson('metadata.json'));
for (const platform of PLATFORMS) {
  const { bundle, assets } = fileMetadata[platform];
  const { sources } = sourceMapSchema.parse(readJson(`${bundle}.map`));

  // Also proves that the paths have the form that DEVELOPMENT_SOURCE expects.
  assert(
    sources.includes('/services/device/createDeviceServices.ts'),
    `Invalid ${platform} bundle: expected the device services among its sources`,
  );
  assert.deepEqual(
    sources.filter((source) => DEVELOPMENT_SOURCE.test(source)),
    [],
  );

  const codeSize = `${formatTotalSize([bundle])} of ${canCompileBytecode ? 'bytecode' : 'JavaScript'}`;
  const assetSize = formatTotalSize(assets.map((asset) => asset.path));
  console.log(`${platform}: ${sources.length} modules, ${codeSize}, ${assetSize} of assets`);
}
