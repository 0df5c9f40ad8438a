import type {FastifyInstance, FastifyReply} from 'fastify';
import {type IncomingHttpHeaders, STATUS_CODES} from 'node:http';

import {describeFailure} from '../failure';
import type {Log} from '../progress';
import {COMMON_HEADERS} from './headers';

/** Never repeats the request, nor says anything of this machine. */
export function refuse(
  reply: FastifyReply,
  status: number,
  error = STATUS_CODES[status],
): void {
  reply
    .code(status)
    .headers({...COMMON_HEADERS, 'cache-control': 'no-store'})
    .send({error});
}

export function hasBody(headers: IncomingHttpHeaders): boolean {
  return (
    Number(headers['content-length']) > 0 || 'transfer-encoding' in headers
  );
}

/** Leaves only plain reads to the routes. */
export function addRefusals(app: FastifyInstance, log: Log): void {
  app.addHook('onRequest', ({method, headers}, reply, next) => {
    const reads = method === 'GET' || method === 'HEAD';
    if (reads && !hasBody(headers)) return next();
    // Closing spares us reading the body to its end.
    reply.headers({allow: 'GET, HEAD', connection: 'close'});
    refuse(reply, reads ? 413 : 405);
  });

  app.setNotFoundHandler((_request, reply) => refuse(reply, 404));

  app.setErrorHandler((error: {statusCode?: number}, _request, reply) => {
    const {statusCode = 500} = error;
    if (statusCode >= 500) log(describeFailure(error));
    refuse(reply, statusCode);
  });
}
