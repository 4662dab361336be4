// Checks the source maps that `expo export --source-maps` wrote to dist/.
import assert from 'node:assert/strict';
import { globSync, readFileSync } from 'node:fs';
import { test } from 'node:test';

const TOOLING_PATTERN = /^\/(dev|test|e2e|scripts|plugins)\/|^\/src\/.*\.test\.tsx?$/;

for (const platform of ['ios', 'android']) {
  test(`the ${platform} bundle contains no development or test module`, () => {
    const sources = globSync(`dist/_expo/static/js/${platform}/*.map`).flatMap(
      (filePath): string[] => JSON.parse(readFileSync(filePath, 'utf8')).sources,
    );
    assert.ok(sources.includes('/src/root.tsx'), 'sources must list paths from the repository root');
    assert.deepEqual(
      sources.filter((source) => TOOLING_PATTERN.test(source)),
      [],
    );
  });
}
