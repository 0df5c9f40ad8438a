import {act, fireEvent, render, screen} from '@testing-library/react-native';

import {App} from '../App';
import {defineBackgroundSync} from '../lib/backgroundSync';
import type {Config} from '../lib/config';
import {createServices, type Services} from '../lib/services';
import {backend, BACKEND_URL} from './backend';
import {newProcess, type Notice, phone} from './phone';

let running: {unmount: () => void} | null = null;

afterEach(quit);

/** Lets time pass: by default, enough for all that needs no time-out. */
export async function wait(ms = 200): Promise<void> {
  // An effect runs when its `act` ends, and may start more work.
  for (let step = 0; step < 4; step++) {
    await act(() => jest.advanceTimersByTimeAsync(ms / 4));
  }
}

/** Ends the app's process. What it stored stays. */
export function quit(): void {
  running?.unmount();
  running = null;
  phone.process = newProcess();
}

/** Starts the process as the entry file does, with no screen yet. */
export function startProcess(config: Partial<Config> = {}): Services {
  quit();
  backend.requests = [];
  const services = createServices(
    {backendUrl: BACKEND_URL, mapboxToken: 'pk.test', ...config},
    phone.storage,
  );
  defineBackgroundSync(services);
  return services;
}

/** Starts the app, or starts it again, on the phone's storage. */
export async function launch(config?: Partial<Config>): Promise<Services> {
  const services = startProcess(config);
  running = render(<App services={services} />);
  await wait();
  return services;
}

/** Launches a fresh install and accepts the disclaimer. */
export async function install(config?: Partial<Config>): Promise<Services> {
  const services = await launch(config);
  await press(phone.language === 'ko' ? /확인|이해/ : 'I understand');
  return services;
}

export async function press(
  name: string | RegExp,
  role = 'button',
): Promise<void> {
  fireEvent.press(screen.getByRole(role, {name}));
  await wait();
}

/** The tab bar comes last, after any heading of the same name. */
export async function openTab(name: string): Promise<void> {
  fireEvent.press(screen.getAllByText(name).at(-1)!);
  await wait();
}

/** Opens a project's Detail from the List. */
export async function openDetail({name}: {name: string}): Promise<void> {
  await openTab('List');
  fireEvent.press(screen.getByText(name));
  await wait();
}

/** The names in the rows on screen, top first. */
export function rowNames(): string[] {
  return screen
    .queryAllByTestId('project-row')
    .map(row => textOf(row.findAllByType('Text')[0]));
}

function textOf(node): string {
  return typeof node === 'string' ? node : node.children.map(textOf).join('');
}

export async function leaveAndReturn(meanwhile = () => {}): Promise<void> {
  const tell = (state: string) =>
    act(() => [...phone.process.stateListeners].forEach(call => call(state)));
  tell('background');
  meanwhile();
  await wait(1000);
  tell('active');
  await wait();
}

/** Android's Back, which goes to the newest listener first. */
export async function pressBack(): Promise<void> {
  act(() => void [...phone.process.backListeners].reverse().some(go => go()));
  await wait();
}

/** Taps a notification, whether or not the app is running. */
export async function tapNotice(content: Pick<Notice, 'data'>): Promise<void> {
  const response = {notification: {request: {content}}};
  phone.lastTap = response;
  act(() => phone.process.tapListeners.forEach(call => call(response)));
  await wait();
}

/** The system wakes the closed app for its tasks. Gives their results. */
export function wakeInBackground(): Promise<unknown[]> {
  startProcess();
  return Promise.all(
    [...phone.scheduled].map(name => phone.process.tasks.get(name)!()),
  );
}
