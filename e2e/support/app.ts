import {expect, type Locator, type Page} from '@playwright/test';

import {DATASETS} from '../../src/domain/dataset';

export type Pixel = {x: number; y: number};

const CHIPS = ['Seoul renewal', 'Gyeonggi renewal', 'Seoul construction'];

/** Screens under the one in front stay mounted. */
const IN_FRONT = ':not([aria-hidden=true] *, [inert] *):visible';

/** The app as a user meets it: by roles, labels and visible words. */
export class App {
  constructor(readonly page: Page) {}

  button(name: string | RegExp): Locator {
    return this.page.getByRole('button', {name, exact: true});
  }

  choice(role: 'checkbox' | 'radio', name: string | RegExp): Locator {
    return this.page.getByRole(role, {name});
  }

  text(text: string | RegExp): Locator {
    return this.page.getByText(text).and(this.page.locator(IN_FRONT));
  }

  part(testId: string): Locator {
    return this.page.locator(`[data-testid=${testId}]${IN_FRONT}`);
  }

  get sheet(): Locator {
    return this.page.getByRole('dialog');
  }

  async tab(name: string): Promise<void> {
    const tab = this.page.getByRole('tab', {name});
    await tab.tap();
    await expect(tab).toHaveAttribute('aria-selected', 'true');
  }

  /** A sheet mounts below the screen, and a tap sent as it rises would miss. */
  async sheetRisen(): Promise<void> {
    const title = this.sheet.getByRole('heading').first();
    await expect(title).toBeInViewport({ratio: 1});
    await title.evaluate(async element => {
      for (let top = NaN, stillFrames = 0; stillFrames < 3;) {
        await new Promise(requestAnimationFrame);
        const now = element.getBoundingClientRect().top;
        stillFrames = now === top ? stillFrames + 1 : 0;
        top = now;
      }
    });
  }

  acceptDisclaimer(): Promise<void> {
    return this.finishSheet(this.button(/I understand|확인했습니다/));
  }

  /** A first launch, through the disclaimer, until every dataset is stored. */
  async launch({url}: {url: string}): Promise<void> {
    await this.page.goto(url);
    await this.acceptDisclaimer();
    await expect(this.part('result-count')).toBeVisible();
    await this.page.waitForFunction(
      names =>
        names.every(name =>
          Object.keys(localStorage).some(key => key.endsWith(name)),
        ),
      [...DATASETS, 'outlines'],
    );
  }

  async expectCount(count: number): Promise<void> {
    await expect(this.part('result-count')).toHaveText(
      new RegExp(`^${count.toLocaleString('en')} project`),
    );
  }

  async showOnly(dataset: string): Promise<void> {
    for (const chip of CHIPS.filter(name => name !== dataset))
      await this.choice('checkbox', chip).tap();
  }

  /** Taps something that closes the open sheet. */
  async finishSheet(target: Locator): Promise<void> {
    await this.sheetRisen();
    await target.tap();
    await expect(this.sheet).toHaveCount(0);
  }

  async openFilter(facet: string): Promise<void> {
    await this.button(/^Filter/).tap();
    await this.sheetRisen();
    await this.tab(facet);
  }

  async filterBy(facet: string, option: string): Promise<void> {
    await this.openFilter(facet);
    await this.choice('checkbox', option).tap();
    await this.finishSheet(this.button(/^Apply/));
  }

  /** Drags a finger from the middle of an element. */
  async swipe(target: Locator, by: Pixel): Promise<void> {
    await target.tap({trial: true});
    const {x, y, width, height} = (await target.boundingBox())!;
    const cdp = await this.page.context().newCDPSession(this.page);
    const steps = 10;
    for (let step = 0; step <= steps; step++) {
      await cdp.send('Input.dispatchTouchEvent', {
        type: step === 0 ? 'touchStart' : 'touchMove',
        touchPoints: [
          {
            x: x + width / 2 + (by.x * step) / steps,
            y: y + height / 2 + (by.y * step) / steps,
          },
        ],
      });
    }
    await cdp.send('Input.dispatchTouchEvent', {
      type: 'touchEnd',
      touchPoints: [],
    });
  }
}
