import {negotiate} from '@fastify/accept-negotiator';
import type {FastifyReply, FastifyRequest} from 'fastify';
import type {OutgoingHttpHeaders} from 'node:http';

import {type Encoded, type Encoding, ENCODINGS} from '../package/encodings';
import {COMMON_HEADERS, IMMUTABLE, REVALIDATE} from './headers';

/** A JSON answer held in memory, in the encodings that it is worth sending. */
export type Document = {
  version: string;
  bodies: Pick<Encoded, 'identity'> & Partial<Encoded>;
};

function chooseEncoding({bodies}: Document, accepted = ''): Encoding {
  return (bodies.br && negotiate(accepted, ENCODINGS)) ?? 'identity';
}

export function sendDocument(
  request: FastifyRequest,
  reply: FastifyReply,
  document: Document,
): void {
  const {version, bodies} = document;
  const asked = (request.query as {v?: unknown}).v;
  const headers: OutgoingHttpHeaders = {
    ...COMMON_HEADERS,
    // Weak, since the three encodings share it.
    etag: `W/"${version}"`,
    // A sync may land between the manifest and this request. The newer content
    // must not stay in a cache under the older version's address.
    'cache-control': asked === version ? IMMUTABLE : REVALIDATE,
    vary: 'accept-encoding',
  };

  // The bytes are ready, so Fastify's own sending would only cost time.
  const {raw} = reply.hijack();
  const known = request.headers['if-none-match'];
  if (known === '*' || known?.includes(`"${version}"`)) {
    raw.writeHead(304, headers).end();
    return;
  }

  const encoding = chooseEncoding(document, request.headers['accept-encoding']);
  const body = bodies[encoding] ?? bodies.identity;
  headers['content-type'] = 'application/json; charset=utf-8';
  headers['content-length'] = body.length;
  if (encoding !== 'identity') headers['content-encoding'] = encoding;
  raw.writeHead(200, headers).end(body);
}
