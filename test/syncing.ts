import iconv from 'iconv-lite';
import {existsSync, mkdirSync, readFileSync, writeFileSync} from 'node:fs';
import {dirname, join} from 'node:path';
import Papa from 'papaparse';
import {onTestFinished} from 'vitest';

import {publicPath} from '../src/backend/package';
import {startStandIn, type StandInOptions} from '../src/backend/standIn';
import {runSync, type SyncOptions} from '../src/backend/sync';
import type {Dataset} from '../src/domain/dataset';
import type {Project} from '../src/domain/project';
import {tempDir} from './tempDir';

type Row = Record<string, unknown>;

export function put(dir: string, path: string, content: string | Buffer) {
  mkdirSync(dirname(join(dir, path)), {recursive: true});
  writeFileSync(join(dir, path), content);
  return join(dir, path);
}

export function csvOf(rows: Row[], {delimiter = ',', encoding = 'utf8'} = {}) {
  return iconv.encode(`${Papa.unparse(rows, {delimiter})}\r\n`, encoding);
}

/** A package to sync into again and again. */
export function openPackage(outDir = tempDir()) {
  return {
    outDir,
    /** `said` is everything that the operator was told. */
    async sync(options: Partial<SyncOptions>) {
      const lines: string[] = [];
      const log = (line: string) => lines.push(line);
      const {ok} = await runSync({outDir, env: {}, log, ...options});
      return {ok, said: lines.join('\n')};
    },
    projects(dataset: Dataset): Project[] {
      const path = publicPath(outDir, 'datasets', dataset);
      return existsSync(path) ? JSON.parse(readFileSync(path, 'utf8')) : [];
    },
  };
}

/** A stand-in provider for one test, whose faults are retried at once. */
export async function openStandIn(options: StandInOptions = {}) {
  const standIn = await startStandIn({size: 60, ...options});
  onTestFinished(standIn.close);
  return {standIn, env: {...standIn.env, PROVIDER_RETRY_MS: '1'}};
}

/** Made-up rows in the providers' own fields. */
export function seoulRow(index: number, fields: Row = {}): Row {
  return {
    CODE: '',
    DISTRICT: '마포구',
    ZONE_NM: `가람${index}`,
    JIBUN_ADDR: `공덕동${index * 7}`,
    BIZ_TYPE: '주택정비형재개발',
    BIZ_STAGE: '조합설립',
    EXISTING_HOUSEHOLDS: '0',
    TOT_BUILT_HOUSEHOLDS: String(1000 + index),
    ZONE_DESIGNATION_INIT_YMD: `${2000 + (index % 20)}-03-25`,
    ...fields,
  };
}

export function gyeonggiRow(index: number, fields: Row = {}): Row {
  return {
    시군명: '수원시',
    사업단계: '착공',
    사업유형: '재건축',
    정비구역명: `나래${index}`,
    위치: `경기도 수원시 팔달구 인계동 ${index * 7}`,
    '구역면적(㎡)': '12345.500',
    사업시행세대수총계: '1651.00',
    착공일자: '20240513',
    ...fields,
  };
}

export function workRow(index: number, fields: Row = {}): Row {
  return {
    '프로젝트 코드': String(3502024051300 + index),
    '프로젝트 명': `다솜로${index} 보도 정비공사`,
    '사업착수일(계약일)': '202405',
    사업기간: '2024-05-13~2025-06-30',
    '프로젝트 종료여부(진행:0 종료:1)': '0',
    '프로젝트 주소': '서울 중구 정동 5',
    '위치좌표(위도)': '37.565345',
    '위치좌표(경도)': '126.977198',
    '자치구 구분': '중구',
    ...fields,
  };
}

export function rowsOf(count: number, make: (index: number) => Row): Row[] {
  return Array.from({length: count}, (_, index) => make(index + 1));
}

const LOTS = `sido,sigungu,dong,mountain,main_no,sub_no,lat,lng
서울특별시,마포구,공덕동,0,7,0,37.5453,126.9512
서울특별시,중구,정동,0,5,0,37.5653,126.9772
서울특별시,성북구,석관동,0,1,0,37.6101,127.0612
서울특별시,성북구,석관동,0,2,0,37.6102,127.0613
서울특별시,성북구,석관동,0,3,0,37.6103,127.0614
경기도,수원시 팔달구,인계동,0,7,0,37.2701,127.0301
경기도,수원시 영통구,원천동,0,35,0,37.2751,127.0551
`;

/** A data folder with ten rows of each feed, and a few lots to place them by. */
export function makeDataDir(): string {
  const dir = tempDir();
  put(dir, 'feeds/seoul_renewal/a.csv', csvOf(rowsOf(10, seoulRow)));
  put(dir, 'feeds/gyeonggi_renewal/a.csv', csvOf(rowsOf(10, gyeonggiRow)));
  put(dir, 'feeds/seoul_construction/a.csv', csvOf(rowsOf(10, workRow)));
  put(dir, 'reference/lot-points.csv', LOTS);
  return dir;
}
