// What lies beyond the page: Mapbox, the outside maps, and the system's tray.
import {createCanvas} from '@napi-rs/canvas';
import type {Page} from '@playwright/test';

import type {Point} from '../../src/domain/geo';

const TOKEN = 'pk.made-up';

/** Each style's tiles are one flat colour, as `MapView.groundColour` gives it. */
export const STREETS = '200,220,240';
export const SATELLITE = '20,70,30';

function tile(colour: string): Buffer {
  const canvas = createCanvas(16, 16);
  const context = canvas.getContext('2d');
  context.fillStyle = `rgb(${colour})`;
  context.fillRect(0, 0, 16, 16);
  return canvas.toBuffer('image/png');
}

/** Gives the page a token, and answers the tile requests that carry it. */
export async function answerMapbox(page: Page): Promise<void> {
  await page.route('**/config.js', route =>
    route.fulfill({
      contentType: 'text/javascript',
      body: `globalThis.mapboxToken = '${TOKEN}';`,
    }),
  );
  const styles = {'streets-v12': STREETS, 'satellite-streets-v12': SATELLITE};
  for (const [style, colour] of Object.entries(styles)) {
    const body = tile(colour);
    await page.route(
      `https://api.mapbox.com/styles/v1/mapbox/${style}/tiles/512/*/*/*?access_token=${TOKEN}`,
      route => route.fulfill({contentType: 'image/png', body}),
    );
  }
}

/** Answers the tab that `tap` opens at `host`, and gives its address. */
export async function openedTab(
  page: Page,
  host: string,
  tap: () => Promise<void>,
): Promise<string> {
  const context = page.context();
  await context.route(`https://${host}/**`, route =>
    route.fulfill({contentType: 'text/html', body: '<title>Outside</title>'}),
  );
  const [tab] = await Promise.all([context.waitForEvent('page'), tap()]);
  await tab.waitForURL(`https://${host}/**`);
  const url = tab.url();
  await tab.close();
  return url;
}

export async function allowLocation(
  page: Page,
  {lat, lng}: Point,
): Promise<void> {
  await page.context().grantPermissions(['geolocation']);
  await page.context().setGeolocation({latitude: lat, longitude: lng});
}

type Tray = {titles(): Promise<string[]>; tap(index: number): Promise<void>};

declare global {
  var tray: (EventTarget & {title: string})[];
}

/** A headless browser has no tray to show a notification in, or to tap one. */
export async function installTray(
  page: Page,
  answer: NotificationPermission,
): Promise<Tray> {
  await page.addInitScript(given => {
    globalThis.tray = [];
    class Shown extends EventTarget {
      title = '';
      constructor(title: string) {
        super();
        this.title = title;
        tray.push(this);
      }
    }
    const Notification = Object.assign(Shown, {
      permission: sessionStorage.getItem('permission') ?? 'default',
      async requestPermission() {
        sessionStorage.setItem('permission', given);
        return (Notification.permission = given);
      },
    });
    Object.assign(globalThis, {Notification});
  }, answer);
  return {
    titles: () => page.evaluate(() => tray.map(({title}) => title)),
    tap: index =>
      page.evaluate(
        at => void tray[at]!.dispatchEvent(new Event('click')),
        index,
      ),
  };
}

/** The backend's data, as against the files that a phone would have installed. */
export const DATA_ROUTES =
  /\/(manifest|datasets|outlines|cadastre|tiles|photos)\b/;

/** Gives a function that reconnects. */
export async function goOffline(page: Page): Promise<() => Promise<void>> {
  await page.route(DATA_ROUTES, route => route.abort('internetdisconnected'));
  return () => page.unroute(DATA_ROUTES);
}
