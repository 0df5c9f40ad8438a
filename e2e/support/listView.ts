import type {Locator} from '@playwright/test';

import type {App} from './app';

export type Row = {name: string; text: string; distance: string | null};

export class ListView {
  constructor(private readonly app: App) {}

  get rows(): Locator {
    return this.app.part('project-row');
  }

  get search(): Locator {
    return this.app.page.getByRole('searchbox');
  }

  get scroller(): Locator {
    return this.app.part('project-list');
  }

  async sortBy(sort: string): Promise<void> {
    await this.app.button(/^Sort by/).tap();
    await this.app.finishSheet(this.app.choice('radio', sort));
  }

  /** Finds a project in the List, and opens its Detail. */
  async open({name}: {name: string}): Promise<void> {
    await this.app.tab('List');
    await this.search.fill(name);
    const title = this.app.page.getByText(name, {exact: true});
    await this.rows.filter({has: title}).first().tap();
    await this.app.part('detail').waitFor();
  }

  offset(): Promise<number> {
    return this.scroller.evaluate(({scrollTop}) => scrollTop);
  }

  /** The rows on screen, top first. Recycling leaves them in any DOM order. */
  async inView(): Promise<Row[]> {
    return (await this.read(0)).rows;
  }

  /** Scrolls down until `limit` rows or the last one have been on screen. */
  read(limit = Infinity): Promise<{rows: Row[]; mostMounted: number}> {
    return this.scroller.evaluate(async (list, wanted) => {
      const seen = new Map<string, Row>();
      let mostMounted = 0;
      for (;;) {
        await new Promise(requestAnimationFrame);
        await new Promise(requestAnimationFrame);
        const frame = list.getBoundingClientRect();
        const mounted = [...list.querySelectorAll('[data-testid=project-row]')];
        mostMounted = Math.max(mostMounted, mounted.length);
        const visible = mounted
          .map(main => ({
            main,
            box: main.parentElement!.getBoundingClientRect(),
          }))
          .filter(
            ({box}) => box.bottom > frame.top + 3 && box.top < frame.bottom,
          )
          .sort((a, b) => a.box.top - b.box.top);
        const last = visible.at(-1)?.box;
        const atEnd = list.scrollTop + frame.height >= list.scrollHeight - 2;
        const filled = last && (atEnd || last.bottom >= frame.bottom - 1);
        // After a jump, the list takes a moment to close every gap.
        const gapless = visible.every(
          ({box}, at) =>
            box.top <= (visible[at - 1]?.box.bottom ?? frame.top + 3) + 2,
        );
        if (!filled || !gapless) continue;

        for (const {main} of visible) {
          const text = (main as HTMLElement).innerText;
          const distance = main.parentElement!.querySelector(
            '[data-testid=distance]',
          );
          seen.set(text, {
            name: main.firstElementChild!.textContent,
            text,
            distance: distance?.textContent ?? null,
          });
        }
        if (atEnd || seen.size >= wanted)
          return {rows: [...seen.values()], mostMounted};
        list.scrollTop += last.top - frame.top;
      }
    }, limit);
  }
}
