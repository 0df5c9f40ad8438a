import Fastify from 'fastify';
import {type AddressInfo, isIPv6} from 'node:net';

import {OperatorError} from '../errors';
import type {Log} from '../progress';
import {addConfigRoute} from './configRoute';
import {addDataRoutes} from './dataRoutes';
import {addFileRoutes} from './fileRoutes';
import {createHttpServer} from './httpServer';
import {openLivePackage} from './livePackage';
import {addRefusals, refuse} from './refusals';
import {addTileRoute} from './tileRoute';

export type ServerOptions = {
  outDir: string;
  webDir: string;
  host: string;
  port: number;
  mapboxToken?: string;
  log: Log;
};

export type Server = {
  url: string;
  /** Lets requests in flight finish, for a few seconds. */
  close(): Promise<void>;
};

const CLOSE_GRACE_MS = 5000;
const EVERY_INTERFACE = ['0.0.0.0', '::'];

export async function startServer(options: ServerOptions): Promise<Server> {
  const {outDir, host, port, log} = options;
  const live = await openLivePackage(outDir, log);
  const app = Fastify({
    serverFactory: routes => createHttpServer(live, routes),
    frameworkErrors: (_error, _request, reply) => refuse(reply, 400),
  });
  addRefusals(app, log);
  addDataRoutes(app, live);
  addTileRoute(app, live, outDir);
  addConfigRoute(app, options.mapboxToken);
  addFileRoutes(app, options);

  try {
    await app.listen({host, port});
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== 'EADDRINUSE') throw error;
    throw new OperatorError(
      `Port ${port} is in use. Stop what listens there, or choose another with --port.`,
    );
  }

  return {
    url: urlOf(app.server.address() as AddressInfo),
    async close() {
      const cutOff = setTimeout(
        () => app.server.closeAllConnections(),
        CLOSE_GRACE_MS,
      );
      await app.close();
      clearTimeout(cutOff);
    },
  };
}

function urlOf({address, port}: AddressInfo): string {
  const host = EVERY_INTERFACE.includes(address) ? '127.0.0.1' : address;
  return `http://${isIPv6(host) ? `[${host}]` : host}:${port}`;
}
