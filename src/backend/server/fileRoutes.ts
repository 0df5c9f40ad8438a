import fastifyStatic, {type FastifyStaticOptions} from '@fastify/static';
import type {FastifyInstance} from 'fastify';
import {resolve} from 'node:path';

import {publicPath} from '../package/layout';
import {COMMON_HEADERS, IMMUTABLE, REVALIDATE} from './headers';

/** The bundler puts a hash of the content in these files' names. */
const HASHED_NAME = /[.-][0-9a-f]{32}\b[^/\\]*$/;

/** Names that no file of ours has: hidden, too long, or with control characters. */
const ODD_PATH = /\/\.|[^/]{200}|^.{1000}|[\\\p{Cc}]/u;

const STATIC_OPTIONS = {
  acceptRanges: false,
  allowedPath: path => !ODD_PATH.test(path),
  cacheControl: false,
  decorateReply: false,
  setHeaders(response, path) {
    const headers = {
      ...COMMON_HEADERS,
      'cache-control': HASHED_NAME.test(path) ? IMMUTABLE : REVALIDATE,
      vary: 'accept-encoding',
    };
    for (const [name, value] of Object.entries(headers)) {
      response.setHeader(name, value);
    }
  },
} satisfies Partial<FastifyStaticOptions>;

/** The sample's photos and the browser build. */
export function addFileRoutes(
  app: FastifyInstance,
  {outDir, webDir}: {outDir: string; webDir: string},
): void {
  app.register(fastifyStatic, {
    ...STATIC_OPTIONS,
    root: resolve(publicPath(outDir, 'photos')),
    prefix: '/photos/',
    index: false,
  });
  app.register(fastifyStatic, {
    ...STATIC_OPTIONS,
    root: resolve(webDir),
    preCompressed: true,
  });
}
