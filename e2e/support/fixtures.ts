/* eslint-disable no-empty-pattern -- Playwright reads each fixture's needs from it. */
import {test as base, expect} from '@playwright/test';

import {DATASETS} from '../../src/domain/dataset';
import type {Project} from '../../src/domain/project';
import {hasShared, NO_SHARED} from '../../test/shared';
import {App} from './app';
import {ListView} from './listView';
import {type LiveBackend, withLiveBackend} from './liveBackend';
import {MapView} from './mapView';

export {expect};

export type Backend = {
  url: string;
  projects: Project[];
  /** All but the finished works, as with no filter. */
  shown: Project[];
};

export async function readBackend(url: string): Promise<Backend> {
  const datasets = DATASETS.map(async name =>
    (await fetch(new URL(`/datasets/${name}`, url))).json(),
  );
  const projects: Project[] = (await Promise.all(datasets)).flat();
  const shown = projects.filter(({status}) => status !== 'completed');
  return {url, projects, shown};
}

type Fixtures = {
  app: App;
  list: ListView;
  map: MapView;
  sample: Backend;
  real: Backend;
  live: LiveBackend;
};

export const test = base.extend<Fixtures>({
  // A test's own routes come later, and so are asked first.
  context: async ({context}, use) => {
    const faults: string[] = [];
    await context.route(
      ({hostname}) => hostname !== '127.0.0.1',
      route => {
        faults.push(`A request left loopback: ${route.request().url()}`);
        return route.abort();
      },
    );
    context.on('weberror', event => faults.push(`${event.error().stack}`));
    // A crash that an error boundary caught shows only here.
    context.on('console', message => {
      const text = message.text();
      if (message.type() === 'error' && !/^Failed to load resource/.test(text))
        faults.push(text);
    });
    await use(context);
    expect(faults).toEqual([]);
  },
  app: ({page}, use) => use(new App(page)),
  list: ({app}, use) => use(new ListView(app)),
  map: ({app}, use) => use(new MapView(app)),
  live: ({}, use) => withLiveBackend(use),
  sample: async ({}, use) =>
    use(await readBackend(process.env.E2E_SAMPLE_URL!)),
  real: async ({}, use, testInfo) => {
    if (!hasShared) console.log(NO_SHARED);
    testInfo.skip(!hasShared, NO_SHARED);
    await use(await readBackend(process.env.E2E_REAL_URL!));
  },
});
