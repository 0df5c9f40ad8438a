import type {FastifyInstance} from 'fastify';

import {DATASETS} from '../../domain/dataset';
import {sendDocument} from './document';
import {COMMON_HEADERS} from './headers';
import {healthOf} from './health';
import type {LivePackage} from './livePackage';
import {refuse} from './refusals';

const ROUTES = [
  'manifest',
  'outlines',
  'cadastre',
  ...DATASETS.map(dataset => `datasets/${dataset}`),
];

export function addDataRoutes(app: FastifyInstance, live: LivePackage): void {
  for (const route of ROUTES) {
    app.get<{Querystring: {v?: unknown}}>(
      `/${route}`,
      async (request, reply) => {
        const document = (await live()).documents.get(route);
        if (document)
          sendDocument(
            request.raw,
            reply.hijack().raw,
            document,
            request.query.v,
          );
        else if (route !== 'manifest') refuse(reply, 404);
        else refuse(reply, 503, 'Nothing has been published yet');
        return reply;
      },
    );
  }

  app.get('/health', async (_request, reply) => {
    const health = healthOf((await live()).release);
    // A failing feed is no reason for a load balancer to drop this server.
    return reply
      .code(health.status === 'empty' ? 503 : 200)
      .headers({...COMMON_HEADERS, 'cache-control': 'no-store'})
      .send(health);
  });
}
