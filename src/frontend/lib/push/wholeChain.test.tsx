import {fireEvent, screen} from '@testing-library/react-native';
import {type ChildProcess, execFile, spawn} from 'node:child_process';
import {once} from 'node:events';
import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {setTimeout as sleep} from 'node:timers/promises';
import {promisify} from 'node:util';
import {runInThisContext} from 'node:vm';

import {
  install,
  leaveAndReturn,
  openTab,
  press,
  tapNotice,
  wait,
} from '../../testing/app';
import {phone} from '../../testing/phone';

const cwd = join(__dirname, '../../../..');
const CLI = ['--import', 'tsx', 'src/backend/cli.ts'];
// Expo's preset replaces the sandbox's own.
const nodeFetch = runInThisContext('fetch');

const folder = mkdtempSync(join(tmpdir(), 'redevmap-alert-'));
const [data, out] = [join(folder, 'data'), join(folder, 'out')];
const children: ChildProcess[] = [];

afterAll(async () => {
  const running = children.filter(child => child.kill());
  await Promise.all(running.map(child => once(child, 'exit')));
  rmSync(folder, {recursive: true, force: true});
});

/** Starts a server, and gives what it printed up to the last expected line. */
async function start(args: string[], last: RegExp): Promise<string> {
  const child = spawn(process.execPath, [...CLI, ...args, '--port', '0'], {
    cwd,
    stdio: ['ignore', 'pipe', 'ignore'],
  });
  children.push(child);
  return new Promise((resolve, reject) => {
    let printed = '';
    child.stdout.on(
      'data',
      text => last.test((printed += text)) && resolve(printed),
    );
    child.on('exit', () => reject(new Error(`${args[0]} exited`)));
  });
}

const addressIn = (text: string) => /http:\/\/127\.0\.0\.1:\d+/.exec(text)[0];

/** The app's clock is fake, so its time-outs can't fire on a slow machine. */
async function until(done: () => unknown) {
  for (let tries = 0; tries < 600 && !(await done()); tries++) {
    await sleep(50);
    await wait(4);
  }
}

test('check 11: two works added at the provider raise an alert that opens the List on Mapo', async () => {
  const printed = await start(
    ['stand-in', '--data', data, '--size', '300'],
    /count=2/,
  );
  const settings = Object.fromEntries(
    [...printed.matchAll(/([A-Z_]+)=(\S+)/g)].map(([, name, value]) => [
      name,
      value,
    ]),
  );
  const sync = () =>
    promisify(execFile)(
      process.execPath,
      [...CLI, 'sync', '--data', data, '--out', out],
      {cwd, env: settings},
    );
  await sync();
  const backendUrl = addressIn(
    await start(['serve', '--out', out], /http:.*\n/),
  );
  const manifest = async () =>
    (await nodeFetch(`${backendUrl}/manifest`)).text();

  globalThis.fetch = url => nodeFetch(url);
  const {client} = await install({backendUrl});
  await until(() => client.isFetching() === 0);
  await openTab('List');
  await tapNotice({data: {district: '마포구'}});
  const count = () =>
    parseInt(screen.getByText(/^\d+ projects?$/).props.children);
  const before = count();
  await press('Remove filter: Mapo');
  await openTab('Settings');
  fireEvent(screen.getByRole('switch'), 'valueChange', true);
  await wait();
  await press('Mapo', 'checkbox');

  const published = await manifest();
  await nodeFetch(
    `${addressIn(printed)}/stand-in/works?district=Mapo&count=2`,
    {method: 'POST'},
  );
  await sync();
  await until(async () => (await manifest()) !== published);
  await leaveAndReturn();
  await until(() => client.isFetching() === 0);
  expect(phone.tray.map(({title}) => title)).toEqual([
    '2 new construction works in Mapo',
  ]);

  await tapNotice(phone.tray[0]);
  expect(
    screen.getByRole('button', {name: 'Remove filter: Mapo'}),
  ).toBeOnTheScreen();
  expect(count()).toBe(before + 2);
});
