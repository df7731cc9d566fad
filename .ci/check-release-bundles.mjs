// Usage: node check-release-bundles.mjs OUTPUT_DIRECTORY
// Fails if the source maps of `expo export --source-maps` list a file of a dev/ directory.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';

const outputDirectory = process.argv[2];

function readJson(relativePath) {
  return JSON.parse(readFileSync(path.join(outputDirectory, relativePath), 'utf8'));
}

const { fileMetadata } = readJson('metadata.json');

for (const platform of ['ios', 'android']) {
  const { sources } = readJson(`${fileMetadata[platform].bundle}.map`);
  const devSources = sources.filter((source) => /^\/(backend\/)?dev\//.test(source));

  // Also proves that paths have the form that the filter expects.
  assert.ok(sources.includes('/index.ts'), `The ${platform} source map does not list /index.ts`);
  assert.deepEqual(devSources, [], `The ${platform} bundle contains ${devSources.join(', ')}`);
  console.log(`${platform}: ${sources.length} source files, none from dev/`);
}
