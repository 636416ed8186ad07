import { readdirSync, readFileSync } from 'node:fs';
import { expect, test } from '@playwright/test';

const DEV_CONTENT =
  /wattle ?cove|local-push-token|\/dev\/(api|tiles|catalogue)|in-memory server|smtp-server/i;

function readBundle(directory) {
  const directoryUrl = new URL(`../../${directory}/`, import.meta.url);
  const fileNames = readdirSync(directoryUrl, { recursive: true }).filter((name) =>
    /\.(js|html)$/.test(name),
  );
  expect(fileNames).not.toEqual([]);
  return fileNames.map((name) => readFileSync(new URL(name, directoryUrl), 'utf8')).join('\n');
}

for (const [name, directory] of Object.entries({
  server: 'server/dist',
  web: 'app/dist',
  iOS: 'app/dist-phones/_expo/static/js/ios',
  Android: 'app/dist-phones/_expo/static/js/android',
})) {
  test(`the ${name} bundle holds no stand-in, sample record or test login`, () => {
    expect(DEV_CONTENT.exec(readBundle(directory))?.[0]).toBeUndefined();
  });
}

test('the first load’s three scripts start with the compile hint', () => {
  expect(readBundle('app/dist').match(/^\/\/# allFunctionsCalledOnLoad$/gm)).toHaveLength(3);
});

test('the same search does find the stand-in in the dev bundle', () => {
  expect(DEV_CONTENT.test(readBundle('dev/dist'))).toBe(true);
});
