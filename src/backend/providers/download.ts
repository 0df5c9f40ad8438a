import http, {type IncomingMessage} from 'node:http';
import https from 'node:https';

import {version} from '../../../package.json';
import {MEGABYTE} from '../files/text';
import {ProviderFault} from './answer';

export const MAX_RESPONSE_BYTES = 32 * MEGABYTE;

const HEADERS = {'user-agent': `redevmap/${version}`};

class TooLarge extends Error {}

async function readBody(response: IncomingMessage): Promise<string> {
  const check = (size: number) => {
    if (size <= MAX_RESPONSE_BYTES) return;
    response.destroy();
    throw new TooLarge(
      `it is over the limit of ${MAX_RESPONSE_BYTES / MEGABYTE} MB`,
    );
  };
  check(Number(response.headers['content-length'] ?? 0));
  const chunks: Buffer[] = [];
  let size = 0;
  for await (const chunk of response as AsyncIterable<Buffer>) {
    check((size += chunk.length));
    chunks.push(chunk);
  }
  return Buffer.concat(chunks).toString();
}

/**
 * One GET, whole within `timeoutMs`. It follows no redirect, which would hand
 * the key to another host. `fetch` costs several times as much a call, and
 * photos take thousands.
 */
export async function download(
  url: URL,
  timeoutMs: number,
): Promise<{status: number; text: string}> {
  const request = (url.protocol === 'https:' ? https : http).get(url, {
    headers: HEADERS,
  });
  let late = false;
  const timer = setTimeout(() => {
    late = true;
    request.destroy();
  }, timeoutMs);
  try {
    const response = await new Promise<IncomingMessage>((resolve, reject) =>
      request.on('response', resolve).on('error', reject),
    );
    return {status: response.statusCode ?? 0, text: await readBody(response)};
  } catch (error) {
    if (error instanceof TooLarge) throw error;
    // Only the code is passed on: the error's own text may quote the URL.
    const {code = 'no code'} = error as NodeJS.ErrnoException;
    throw new ProviderFault(
      late
        ? `it timed out after ${timeoutMs / 1000} s`
        : `the connection to ${url.host} failed (${code})`,
    );
  } finally {
    clearTimeout(timer);
  }
}
