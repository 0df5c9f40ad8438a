import {mkdirSync, writeFileSync} from 'node:fs';
import {type IncomingMessage, request, type RequestOptions} from 'node:http';
import {join} from 'node:path';
import {buffer} from 'node:stream/consumers';
import {onTestFinished} from 'vitest';

import {type ServerOptions, startServer} from '../src/backend/server';
import {tempDir} from './tempDir';

/** A server in this process, on an empty package and a one-page browser build. */
export async function openServer(options: Partial<ServerOptions> = {}) {
  const root = tempDir();
  const outDir = join(root, 'out');
  const webDir = join(root, 'web');
  mkdirSync(webDir);
  writeFileSync(join(webDir, 'index.html'), '<p>app');
  const logged: string[] = [];
  const server = await startServer({
    outDir,
    webDir,
    host: '127.0.0.1',
    port: 0,
    log: line => logged.push(line),
    ...options,
  });
  onTestFinished(server.close);

  /** Unlike fetch, sends the path as written and leaves the body encoded. */
  async function ask(path: string, how: RequestOptions = {}, body?: string) {
    const response = await new Promise<IncomingMessage>((resolve, reject) =>
      request(server.url, {path, ...how}, resolve)
        .on('error', reject)
        .end(body),
    );
    const {statusCode: status, headers} = response;
    const bytes = await buffer(response);
    return {status, headers, bytes, text: bytes.toString()};
  }

  return {url: server.url, outDir, webDir, logged, ask};
}
