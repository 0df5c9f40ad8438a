import {existsSync} from 'node:fs';
import {readdir, stat} from 'node:fs/promises';
import {join} from 'node:path';

import {messageOf, OperatorError} from '../errors';
import type {Feed, Table} from '../feeds/feed';
import {LITTER} from '../files/litter';
import {MEGABYTE, namingFile, readBytes} from '../files/text';
import {describeShortfall} from '../providers/answer';
import {joinParts, type Source} from './part';
import {readPart} from './readPart';
import {type Found, recognise} from './recognise';
import type {Notes} from './report';

export const MAX_FILE_BYTES = 100 * MEGABYTE;

type Saved = Found & {path: string};

async function scan(folder: string, tables: Table<unknown>[]) {
  const names = existsSync(folder)
    ? await namingFile(folder, () => readdir(folder, {recursive: true}))
    : [];
  const saved: Saved[] = [];
  const broken: string[] = [];
  const foreign: string[] = [];
  for (const name of names.filter(each => !LITTER.test(each)).sort()) {
    const path = join(folder, name);
    try {
      const found = await namingFile(path, async () =>
        (await stat(path)).isFile()
          ? recognise(await readBytes(path, MAX_FILE_BYTES), tables)
          : null,
      );
      if (found?.length === 0) foreign.push(path);
      saved.push(...(found ?? []).map(each => ({...each, path})));
    } catch (error) {
      broken.push(messageOf(error));
    }
  }
  return {saved, broken, foreign};
}

/** Answers that fall short of the same total are taken as pages of one table. */
function joinPages(files: Saved[]): Saved[] {
  const isShort = ({rows, total}: Saved) => rows.length < (total ?? 0);
  const totals = new Set(files.filter(isShort).map(file => file.total));
  const joined = [...totals].map(total => {
    const short = files.filter(file => isShort(file) && file.total === total);
    const pages = [
      ...new Map(short.map(page => [JSON.stringify(page.rows), page])).values(),
    ];
    const path = pages.map(page => page.path).join(' with ');
    const whole = {...pages[0]!, ...joinParts(pages, pages[0]!.table), path};
    if (whole.rows.length === total) return whole;
    const cause = describeShortfall(whole.rows.length, total ?? 0);
    throw new OperatorError(`Cannot use ${path}: ${cause}.`);
  });
  return [...files.filter(file => !isShort(file)), ...joined];
}

export async function fileSource(
  folder: string,
  {tables, provider}: Feed,
  notes: Notes,
): Promise<Source> {
  const {saved, broken, foreign} = await scan(folder, tables);
  const [main] = tables;
  if (main && !saved.some(file => file.table === main)) {
    const headings = main.required.map(field => main.columns[field]?.at(-1));
    const causes = [
      ...broken,
      ...foreign.map(
        path =>
          `${path} lacks the columns of ${main.title} (${headings.join(', ')}).`,
      ),
    ];
    throw new OperatorError(
      causes.join(' ') ||
        `No file in ${folder} holds ${main.title}. Put the provider's download there, or set ${provider.keyVariable}.`,
    );
  }
  notes.problems.push(...broken);
  notes.remarks.push(
    ...foreign.map(path => `Skipped ${path}: no table of this feed.`),
  );

  return {
    damaged: broken.length > 0,
    async read<T>(table: Table<T>) {
      const files = joinPages(saved.filter(file => file.table === table));
      if (files.length === 0) return null;
      return Promise.all(
        files.map(({path, ...part}) =>
          namingFile(path, () => readPart(part, table, path, notes)),
        ),
      );
    },
  };
}
