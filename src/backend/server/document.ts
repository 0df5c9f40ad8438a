import {negotiate} from '@fastify/accept-negotiator';
import type {IncomingMessage, ServerResponse} from 'node:http';

import {type Encoded, ENCODINGS} from '../package/encodings';
import {COMMON_HEADERS, IMMUTABLE, REVALIDATE} from './headers';

/** A JSON answer held in memory, in the encodings that it is worth sending. */
export type Document = {
  version: string;
  bodies: Pick<Encoded, 'identity'> & Partial<Encoded>;
};

const COMMON = Object.entries(COMMON_HEADERS).flat();

export function sendDocument(
  request: IncomingMessage,
  response: ServerResponse,
  {version, bodies}: Document,
  askedVersion: unknown,
): void {
  // A sync may land between the manifest and this request. The newer content
  // must not stay in a cache under the older version's address.
  const pinned = askedVersion === version;
  // Node writes a flat list of names and values faster than an object.
  const headers = [...COMMON, 'vary', 'accept-encoding'];
  headers.push('cache-control', pinned ? IMMUTABLE : REVALIDATE);
  // Weak, since the three encodings share it.
  headers.push('etag', `W/"${version}"`);

  const {'if-none-match': known, 'accept-encoding': accepted = ''} =
    request.headers;
  if (known === '*' || known?.includes(`"${version}"`)) {
    response.writeHead(304, headers).end();
    return;
  }

  const encoding = (bodies.br && negotiate(accepted, ENCODINGS)) ?? 'identity';
  const body = bodies[encoding] ?? bodies.identity;
  headers.push('content-type', 'application/json; charset=utf-8');
  headers.push('content-length', `${body.length}`);
  if (encoding !== 'identity') headers.push('content-encoding', encoding);
  response.writeHead(200, headers).end(body);
}
