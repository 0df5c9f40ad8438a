import {createHash} from 'node:crypto';

import {makeWork, makeZone} from '../../../test/makeProject';
import {DATASETS} from '../../domain/dataset';

export const BACKEND_URL = 'https://backend.invalid';

export const SEOUL_ZONE = makeZone({name: '가람1'});
export const GYEONGGI_ZONE = makeZone({
  dataset: 'gyeonggi_renewal',
  name: '나래2',
  sido: '경기도',
  district: '수원시',
  address: '경기도 수원시 팔달구 인계동 20',
  searchAddress: '경기도 수원시 팔달구 인계동 20',
  lat: 37.27,
  lng: 127.03,
});
export const WORK = makeWork({
  name: '다솜로 보도공사',
  lat: 37.56,
  lng: 126.91,
});
export const PROJECTS = [SEOUL_ZONE, GYEONGGI_ZONE, WORK];

const RING = [
  [126.85, 37.53],
  [126.97, 37.53],
  [126.97, 37.59],
  [126.85, 37.53],
];

export const OUTLINES = {
  type: 'FeatureCollection',
  features: [
    {
      type: 'Feature',
      properties: {district: '마포구', label: [126.93, 37.55]},
      geometry: {type: 'MultiPolygon', coordinates: [[RING]]},
    },
  ],
};

/** Parcels in one tile, which holds the Seoul zone. */
export const CADASTRE = {
  version: 'p1',
  minZoom: 16,
  maxZoom: 18,
  tileSize: 512,
  coverage: [[3492, 1586]],
  coverageZoom: 12,
};

const never = () => new Promise<never>(() => {});

const answer = (body: string, status = 200) => ({
  ok: status === 200,
  status,
  json: async () => JSON.parse(body),
});

/** The ways a request goes wrong, each given the body that was due. */
export const FAULTS = {
  offline: () => Promise.reject(new TypeError('Network request failed')),
  hung: never,
  // Expo's fetch leaves a body unsettled when the connection drops.
  'hung in the body': () => ({...answer(''), json: never}),
  'cut off': (body: string) => answer(body.slice(0, body.length / 2)),
  invalid: () => answer('[{"dataset":"seoul_renewal","version":7}]'),
  'a captive portal': () => answer('<html>Sign in to Wi-Fi</html>'),
  'a server error': () => answer('{}', 503),
  'not found': () => answer('{}', 404),
};

export type Fault = keyof typeof FAULTS;

function rowsOf(dataset: string) {
  return backend.projects.filter(project => project.dataset === dataset);
}

function bodyOf(path: string): unknown {
  if (path === '/outlines') return OUTLINES;
  if (path === '/cadastre') return backend.cadastre;
  if (path !== '/manifest') return rowsOf(path.replace('/datasets/', ''));
  return DATASETS.map(dataset => ({
    dataset,
    version: createHash('sha1')
      .update(JSON.stringify([rowsOf(dataset), backend.sample]))
      .digest('hex'),
    count: rowsOf(dataset).length,
    sample: backend.sample,
    outlines: 'o1',
  }));
}

function initial() {
  return {
    projects: PROJECTS,
    sample: false,
    cadastre: CADASTRE as object | null,
    /** By path, or `*` for all. */
    faults: {} as Record<string, Fault>,
    /** Changes an answer before it is sent. */
    rewrite: (_path: string, body) => body,
    requests: [] as string[],
  };
}

/** Answers the app's requests in the same process, so that time can be faked. */
export const backend = {
  ...initial(),
  reset: () => void Object.assign(backend, initial()),
  async fetch(url: string) {
    const {origin, pathname: path} = new URL(url);
    if (origin !== BACKEND_URL) throw new Error(`Unexpected request: ${url}`);
    backend.requests.push(path);
    const body = backend.rewrite(path, bodyOf(path));
    const fault = backend.faults[path] ?? backend.faults['*'];
    const text = JSON.stringify(body);
    return fault ? FAULTS[fault](text) : answer(text, body ? 200 : 404);
  },
};
