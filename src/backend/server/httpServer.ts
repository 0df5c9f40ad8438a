import {createServer, type RequestListener, type Server} from 'node:http';

import {sendDocument} from './document';
import type {LivePackage} from './livePackage';
import {hasBody} from './refusals';

const LIMITS = {
  maxHeaderSize: 16 * 1024,
  requestTimeout: 10_000,
  connectionsCheckingInterval: 1000,
  // Longer than a proxy's usual 60 s, so that the proxy is the one to hang up.
  keepAliveTimeout: 72_000,
};
const STALLED_MS = 75_000;

/** An address as the app writes it. */
const APP_URL = /^\/([\w/]+)(?:\?v=(\w+))?$/;

/**
 * Nearly all traffic is the app asking for bytes that are ready in memory, and
 * routing would take a third of that time. Everything else goes to `routes`.
 */
export function createHttpServer(
  live: LivePackage,
  routes: RequestListener,
): Server {
  const server = createServer(LIMITS, (request, response) => {
    const [, route, version] = APP_URL.exec(request.url ?? '') ?? [];
    const plain = request.method === 'GET' && !hasBody(request.headers);
    if (route && plain && server.listening) {
      const snapshot = live();
      const document = 'documents' in snapshot && snapshot.documents.get(route);
      if (document) return sendDocument(request, response, document, version);
    }
    routes(request, response);
  });
  return server.setTimeout(STALLED_MS);
}
