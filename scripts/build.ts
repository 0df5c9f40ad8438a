import {readdirSync, readFileSync, writeFileSync} from 'node:fs';
import {join, resolve} from 'node:path';

import {encode, SUFFIXES} from '../src/backend/package/encodings';
import {prune} from '../src/backend/package/store';
import {buildBundle} from './buildBundle';
import {buildIfChanged} from './buildIfChanged';
import {ROOT, runStep} from './ensureInstalled.js';

const COMMON_INPUTS = [
  'package.json',
  'package-lock.json',
  'scripts',
  'src/domain',
];
const WEB = 'dist/web';
const COMPRESSIBLE = /\.(html|m?js|css|json|svg|ttf|ico)$/;

async function buildCli(): Promise<void> {
  const wanted = [
    resolve(WEB),
    ...(await buildBundle('src/backend/cli.ts', 'dist')),
  ];
  await prune(resolve('dist'), path => wanted.includes(path));
}

async function buildWeb(): Promise<void> {
  console.error('Building the app for the browser. This takes about a minute.');
  runStep('npm', ['run', '-s', 'build:web']);
  await Promise.all(
    readdirSync(WEB, {recursive: true, encoding: 'utf8'})
      .filter(name => COMPRESSIBLE.test(name))
      .map(async name => {
        const path = join(WEB, name);
        const {br, gzip} = await encode(readFileSync(path));
        writeFileSync(path + SUFFIXES.br, br);
        writeFileSync(path + SUFFIXES.gzip, gzip);
      }),
  );
}

process.chdir(ROOT);
await buildIfChanged(
  {inputs: [...COMMON_INPUTS, 'src/backend'], stamp: 'dist/.inputs'},
  buildCli,
);
await buildIfChanged(
  {
    inputs: [...COMMON_INPUTS, 'src/frontend', 'messages', 'patches'],
    stamp: `${WEB}/.inputs`,
  },
  buildWeb,
);
