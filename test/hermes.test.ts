import {build} from 'esbuild';
import {createContext, runInContext} from 'node:vm';
import {expect, test} from 'vitest';

import english from '../messages/en.json';

const LIKE_HERMES = `
  for (const name of ['PluralRules', 'Locale', 'RelativeTimeFormat', 'ListFormat',
    'DisplayNames', 'Segmenter', 'supportedValuesOf']) delete Intl[name];
  delete Array.prototype.toSorted;
  delete Object.groupBy;
  delete Map.groupBy;
`;

/** Runs the app's logic in a new realm, which has no Node or browser globals. */
async function run({hermes, polyfills}) {
  const {outputFiles} = await build({
    stdin: {
      contents: `
        ${polyfills ? "import '../src/frontend/lib/intlPolyfills';" : ''}
        import './hermesApp';`,
      resolveDir: import.meta.dirname,
    },
    bundle: true,
    write: false,
    define: {'process.env.NODE_ENV': '"development"'},
    plugins: [
      {
        name: 'no native module',
        setup: ({onLoad}) =>
          onLoad({filter: /expo-localization/}, () => ({
            contents: 'export function getLocales() {}',
          })),
      },
    ],
  });
  const errors: string[] = [];
  const log = error => errors.push(String(error));
  const realm = createContext({console: {error: log, warn: log}});
  runInContext((hermes ? LIKE_HERMES : '') + outputFiles[0].text, realm);
  return {errors, ...JSON.parse(realm.result)};
}

test("without the built-ins that Hermes lacks, the results are still Node's", async () => {
  const phone = await run({hermes: true, polyfills: true});
  expect(phone).toEqual(await run({hermes: false, polyfills: false}));
  expect(phone.errors).toEqual([]);
  expect(phone.en.rows.flat()).toContain('1 household');
  expect(phone.en.rows.flat()).toContain('1,200 households');
  expect(phone.ko.day).toBe('2026년 3월 31일');
  for (const {messages} of [phone.en, phone.ko]) {
    expect(messages).toHaveLength(Object.keys(english).length);
    expect(messages.flat().filter(text => /[{}]/.test(text))).toEqual([]);
  }
});

test('without the polyfills, plurals fail', async () => {
  const {errors, en} = await run({hermes: true, polyfills: false});
  expect(errors.join()).toContain('Intl.PluralRules');
  expect(en.rows.flat()).not.toContain('1 household');
});
