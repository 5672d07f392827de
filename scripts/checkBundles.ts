/** Checks the release that `expo export` left in dist/. */
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';

const read = (file: string): string => readFileSync(`dist/${file}`, 'utf8');

const { fileMetadata }: { fileMetadata: Record<string, { bundle: string }> } = JSON.parse(
  read('metadata.json'),
);

for (const platform of ['ios', 'android']) {
  const { bundle } = fileMetadata[platform];
  const { sources }: { sources: string[] } = JSON.parse(read(`${bundle}.map`));
  const own = sources.filter((source) => !source.includes('node_modules/'));

  // NativeWind can lose every native style without an error.
  assert(/"bg-accentSoft":\s*\{/.test(read(bundle)), `The ${platform} bundle has no compiled styles.`);
  assert(
    own.some((source) => source.endsWith('app/App.tsx')),
    `The ${platform} source map does not list the app.`,
  );
  assert.deepEqual(
    own.filter((source) => /^\/?(dev|test|scripts)\//.test(source)),
    [],
    `The ${platform} bundle holds development code.`,
  );
  console.log(`${platform}: styles compiled; ${own.length} source files, none from dev/`);
}
