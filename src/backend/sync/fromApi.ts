import {messageOf, OperatorError} from '../errors';
import type {Table} from '../feeds/feed';
import type {Connection} from '../providers/connection';
import {requestAll} from '../providers/paging';
import {PAGE_SIZE} from '../providers/provider';
import {joinParts, partOf, type Source} from './part';
import {readPart} from './readPart';
import type {Notes} from './report';

export function apiSource(connection: Connection, notes: Notes): Source {
  async function request<T>(table: Table<T>, filter?: string) {
    const {service, format} = table;
    const origin = filter ? `${service} for ${filter}` : service;
    try {
      const pages = await requestAll(
        connection,
        {service, format, filter},
        // A copy, since a slice of the page's text would keep all of it alive.
        (answer, page) =>
          structuredClone(partOf(answer.grid, table, (page - 1) * PAGE_SIZE)),
      );
      return readPart(joinParts(pages, table), table, origin, notes);
    } catch (cause) {
      const message = `Cannot use the answer of ${origin}: ${messageOf(cause)}.`;
      throw new OperatorError(message, {cause});
    }
  }

  return {
    read: async table => [await request(table)],
    readFor: async (table, code) => (await request(table, code)).records,
  };
}
