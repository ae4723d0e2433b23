// Usage: tsx scripts/verify-bundles.ts <app export directory>
// Checks that no release bundle contains the stand-in, and that the app contains no provider key.
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { createServerEnv } from '../dev/feed/products';
import { REASONS } from '../dev/live/reasons';

const exportDirectory = process.argv[2];
assert.ok(exportDirectory, 'Pass the directory that `npm run export` wrote.');

const providerSettings = Object.entries(createServerEnv('')).filter(([name]) =>
  name.endsWith('_KEY'),
);
const standInStrings = [
  ...providerSettings.map(([, key]) => key),
  ...REASONS,
  'Sample data',
  'startStandIn',
];
const providerStrings = [...providerSettings.map(([name]) => name), 'x-apikey', 'raildata.org.uk'];

/** `requiredString` proves that the search can read the files, which may be Hermes bytecode. */
function verifyBundle(directory: string, requiredString: string, forbiddenStrings: string[]): void {
  const content = Buffer.concat(
    readdirSync(directory).map((name) => readFileSync(path.join(directory, name))),
  );
  assert.ok(content.includes(requiredString), `${directory} lacks "${requiredString}"`);
  for (const text of forbiddenStrings)
    assert.ok(!content.includes(text), `${directory} contains "${text}"`);
  console.log(`${directory}: none of ${forbiddenStrings.length} forbidden strings`);
}

verifyBundle('apps/api/dist', 'RAIL_BOARD_KEY', standInStrings);
for (const platform of ['ios', 'android', 'web']) {
  verifyBundle(path.join(exportDirectory, '_expo/static/js', platform), 'Add your first journey', [
    ...standInStrings,
    ...providerStrings,
  ]);
}
