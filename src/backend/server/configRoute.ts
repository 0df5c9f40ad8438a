import type {FastifyInstance} from 'fastify';

import {OperatorError} from '../errors';
import {COMMON_HEADERS, REVALIDATE} from './headers';

/** Every visitor can read this token, so a secret one is refused. */
export function publicMapboxToken(env: NodeJS.ProcessEnv): string | undefined {
  const token = env.EXPO_PUBLIC_MAPBOX_TOKEN?.trim();
  if (!token) return undefined;
  if (/^pk\.[\w.-]+$/.test(token)) return token;
  throw new OperatorError(
    'EXPO_PUBLIC_MAPBOX_TOKEN is sent to every browser, so it must be a public token. Those start with "pk.".',
  );
}

/** The browser build's settings, so that one build suits every server. */
export function addConfigRoute(
  app: FastifyInstance,
  mapboxToken?: string,
): void {
  app.get('/config.js', (_request, reply) =>
    reply
      .headers({...COMMON_HEADERS, 'cache-control': REVALIDATE})
      .type('text/javascript; charset=utf-8')
      .send(`globalThis.mapboxToken = ${JSON.stringify(mapboxToken ?? null)};`),
  );
}
