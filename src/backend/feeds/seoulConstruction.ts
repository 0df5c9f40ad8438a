import {koreanDay} from '../../domain/dates';
import {SEOUL} from '../../domain/districts';
import type {Point} from '../../domain/geo';
import type {Status} from '../../domain/stage';
import {isInKorea} from '../korea';
import {SEOUL_PORTAL} from '../providers/provider';
import type {Cells} from './cells';
import {defineTable, draft, type Feed} from './feed';
import {compareText, squash} from './text';
import {districtOf} from './zones';

const MAX_PHOTOS = 20;

/** A suspended work has no status, and shows this word. */
const SUSPENDED = '중지';

/** The two sources number their statuses in opposite ways. */
const DOWNLOAD_FLAGS = ['진행', '종료', '예정', SUSPENDED];
const API_FLAGS = ['준공', '진행'];

const STATUSES: [RegExp, Status][] = [
  [/^(진행|공사)중?$/, 'in_progress'],
  [/^(공사)?(준공|종료|완료)$/, 'completed'],
  [/^(공사|착공)?예정$/, 'planned'],
];

function readCode(cells: Cells<'code'>): string | null {
  const cell = cells.raw('code');
  const code = /^\d{1,3}([,.\s]\d{3}){2,}$/.test(cell)
    ? cell.replace(/\D/g, '')
    : cell.replace(/^'|^="|"$|\.0+$/g, '');
  if (/^[\w-]{1,40}$/.test(code)) return code;
  // A spreadsheet shortens a long code to 3.50202E+12, for good.
  return code
    ? cells.reject('code', 'a code (keep this column as text)')
    : null;
}

function readPoint(cells: Cells<'lat' | 'lng'>): Point | null {
  const [lat, lng] = [cells.number('lat', 180), cells.number('lng', 180)];
  if (lat === null || lng === null) return null;
  const point = lat < lng ? {lat, lng} : {lat: lng, lng: lat};
  return isInKorea(point) ? point : cells.reject('lat', 'in Korea');
}

function flagWord(flag: string, words: string[]): string {
  return /^\d([.,]0+)?$/.test(flag) ? (words[parseInt(flag)] ?? flag) : flag;
}

/** The API's names, then the download's. */
const LIST = defineTable({
  title: "Seoul's list of works",
  service: 'pmisPjtList',
  format: 'xml',
  columns: {
    code: ['PJT_CD', '프로젝트 코드'],
    name: ['PJT_NAME', '프로젝트 명'],
    category: ['FCT_F6_NM'],
    district: ['GU_NAME', '자치구 구분'],
    address: ['OFFICE_ADDR', '프로젝트 주소'],
    lat: ['LAT', '위치좌표(위도)'],
    lng: ['LNG', '위치좌표(경도)'],
    status: ['PJT_FIN_YN_NM', 'PJT_FIN_YN', '프로젝트 종료여부'],
    statusWord: ['PJT_FIN_YN_NM'],
    apiFlag: ['PJT_FIN_YN'],
    downloadFlag: ['프로젝트 종료여부'],
    start: ['PJT_BGN1_DATE', '사업착수일'],
    end: ['PJT_COMPL_PREARR_DATE'],
    period: ['사업기간'],
    authority: ['ORG_1'],
    contractor: ['ORG_3'],
  },
  required: ['code', 'name', 'status', 'lat', 'lng'],
  filled: ['code', 'name'],
  read(cells) {
    const [code, name] = [readCode(cells), cells.text('name')];
    if (!code || !name) return null;
    const word =
      cells.text('statusWord') ||
      flagWord(cells.text('downloadFlag'), DOWNLOAD_FLAGS) ||
      flagWord(cells.text('apiFlag'), API_FLAGS);
    const status = STATUSES.find(([pattern]) => pattern.test(squash(word)));
    const start = cells.date('period', 'start') ?? cells.date('start', 'start');
    const end = cells.date('period', 'end') ?? cells.date('end', 'end');
    const backwards = start && end && end < start;
    if (backwards) {
      cells.reject(cells.raw('period') ? 'period' : 'end', 'after the start');
    }
    const category = cells.text('category');
    return draft({
      code,
      name,
      type: category,
      typeText: category || null,
      status: status?.[1] ?? null,
      stageText: word || null,
      address: cells.text('address'),
      district: districtOf(cells.text('district'), SEOUL),
      point: readPoint(cells),
      startDate: start,
      endDate: backwards ? null : end,
      orderingAuthority: cells.text('authority') || null,
      contractor: cells.text('contractor') || null,
    });
  },
});

/** Today's names, then those from before the service renamed its fields. */
const PROGRESS = defineTable({
  title: "Seoul's progress table",
  service: 'ListOnePMISBizInfo',
  format: 'json',
  columns: {
    code: ['BIZ_CD', 'PJT_CD'],
    percent: ['PROCS_PRFMNC', 'REAL_RT'],
    date: ['CRTR_YMD', 'BASIC_DT'],
    authority: ['INST_NM', 'ORG_1'],
    contractor: ['CNST_ENT', 'ORG_3'],
  },
  required: ['percent', 'code'],
  loose: true,
  read(cells) {
    const code = readCode(cells);
    if (!code) return null;
    return {
      code,
      date: cells.date('date') ?? '',
      percent: cells.number('percent', 100),
      authority: cells.text('authority') || null,
      contractor: cells.text('contractor') || null,
    };
  },
});

/** Captions are not read: they can name people. */
const PHOTOS = defineTable({
  title: "Seoul's site photos",
  service: 'pmisPjtPhoto',
  format: 'xml',
  columns: {url: ['PIC_URL'], code: ['PJT_CD'], date: ['PHTGRP_DATE']},
  required: ['url'],
  loose: true,
  read(cells) {
    const url = cells.url('url');
    if (!url) return null;
    return {code: readCode(cells) ?? '', url, date: cells.date('date') ?? ''};
  },
});

/** Rows of one date go by their content, so that row order never matters. */
function newestFirst<T extends {date: string}>(rows: T[]): T[] {
  return rows.toSorted(
    (a, b) =>
      compareText(b.date, a.date) ||
      compareText(JSON.stringify(a), JSON.stringify(b)),
  );
}

export const seoulConstruction: Feed = {
  dataset: 'seoul_construction',
  sido: SEOUL,
  provider: SEOUL_PORTAL,
  tables: [LIST, PROGRESS, PHOTOS],
  wordsWithoutStatus: [SUSPENDED],
  pageOf: code =>
    `https://cis.seoul.go.kr/TotalAlimi_new/PopInfo.action?cmd=info1&pjt_cd=${code}`,
  async load(tables) {
    const works = await tables.main(LIST);
    const progress = await tables.details(PROGRESS);
    const reports = new Map<string, (typeof progress)[number]>();
    for (const row of progress) {
      const other = reports.get(row.code);
      reports.set(row.code, other ? newestFirst([row, other])[0]! : row);
    }
    const photos = await tables.detailsByCode(
      PHOTOS,
      works.filter(work => work.status !== 'completed').map(work => work.code),
    );

    const today = koreanDay(Date.now());
    let date = '';
    for (const work of works) {
      const report = reports.get(work.code);
      if (report && report.date > date && report.date <= today) {
        date = report.date;
      }
      work.progressPct = report?.percent ?? null;
      work.orderingAuthority ??= report?.authority ?? null;
      work.contractor ??= report?.contractor ?? null;
      const urls = newestFirst(photos.get(work.code) ?? []).map(({url}) => url);
      work.photoUrls = [...new Set(urls)].slice(0, MAX_PHOTOS);
    }
    return {drafts: works, date: date || undefined};
  },
};
