import {createHash} from 'node:crypto';
import limit from 'p-limit';

import {type Answer, describeShortfall} from './answer';
import type {Connection} from './connection';
import {CALLS_AT_ONCE, PAGE_SIZE, type PageRequest} from './provider';
import {requestPage} from './request';

const MAX_ROWS = 200_000;
const MAX_FILTERED_ROWS = 5000;

/**
 * Fetches every page of a service, or throws: a table is never given in part.
 * `keep` takes what is wanted from each page, so the rest is freed at once.
 */
export async function requestAll<T>(
  connection: Connection,
  request: Omit<PageRequest, 'page'>,
  keep: (answer: Answer, page: number) => T,
): Promise<T[]> {
  const first = await requestPage(connection, {...request, page: 1});
  const {total} = first;
  if (total === null) throw new Error('it does not say how many rows it has');
  const maxRows = request.filter ? MAX_FILTERED_ROWS : MAX_ROWS;
  if (total > maxRows) {
    throw new Error(`it reports ${total} rows, over the limit of ${maxRows}`);
  }

  const seen = new Set<string>();
  const accept = (answer: Answer, page: number) => {
    const rows = answer.grid.length - 1;
    const due = Math.min(PAGE_SIZE, total - (page - 1) * PAGE_SIZE);
    if (rows < due && page === 1) {
      throw new Error(describeShortfall(rows, total));
    }
    if (rows !== due) {
      throw new Error(
        `page ${page} holds ${rows} rows, where its total of ${total} needs ${due}`,
      );
    }
    if (answer.total !== total) {
      throw new Error('the table changed while it was being read');
    }
    if (total > PAGE_SIZE) {
      const hash = createHash('sha1').update(answer.grid.join()).digest('hex');
      if (seen.has(hash)) throw new Error(`page ${page} repeats another page`);
      seen.add(hash);
    }
    return keep(answer, page);
  };

  const pages = [accept(first, 1)];
  if (total <= PAGE_SIZE) return pages;
  const queue = limit(CALLS_AT_ONCE);
  const rest: Promise<T>[] = [];
  for (let page = 2; (page - 1) * PAGE_SIZE < total; page++) {
    rest.push(
      queue(async () =>
        accept(await requestPage(connection, {...request, page}), page),
      ),
    );
  }
  try {
    return [...pages, ...(await Promise.all(rest))];
  } finally {
    queue.clearQueue();
  }
}
