import retry, {AbortError} from 'p-retry';

import {version} from '../../../package.json';
import {MEGABYTE} from '../files/text';
import {
  type Answer,
  BLOCK_PAGE,
  isWebPage,
  parseAnswer,
  ProviderFault,
} from './answer';
import {type Connection, withoutKey} from './connection';
import type {PageRequest} from './provider';

export const MAX_RESPONSE_BYTES = 32 * MEGABYTE;
const RETRIES = 2;

/** A shorter key, such as Seoul's trial key `sample`, may be a word in the data. */
const MIN_SECRET_LENGTH = 10;

async function readBody(response: Response): Promise<string | null> {
  if (Number(response.headers.get('content-length')) > MAX_RESPONSE_BYTES) {
    await response.body?.cancel();
    return null;
  }
  const chunks: Uint8Array[] = [];
  let size = 0;
  const body = response.body as AsyncIterable<Uint8Array> | null;
  for await (const chunk of body ?? []) {
    size += chunk.length;
    if (size > MAX_RESPONSE_BYTES) return null;
    chunks.push(chunk);
  }
  return Buffer.concat(chunks).toString();
}

async function download(connection: Connection, request: PageRequest) {
  const {provider, baseUrl, key, timeoutMs} = connection;
  const timeout = new AbortController();
  const timer = setTimeout(() => timeout.abort(), timeoutMs);
  try {
    const response = await fetch(baseUrl + provider.path(request, key), {
      headers: {'user-agent': `redevmap/${version}`},
      // Following a redirect would hand the key to another host.
      redirect: 'manual',
      signal: timeout.signal,
    });
    return {status: response.status, text: await readBody(response)};
  } catch (error) {
    // Only the code is passed on: the error's own text may quote the URL.
    const {code = 'no code'} = ((error as Error).cause ?? {}) as {
      code?: string;
    };
    throw new ProviderFault(
      timeout.signal.aborted
        ? `it timed out after ${timeoutMs / 1000} s`
        : `the connection to ${new URL(baseUrl).host} failed (${code})`,
    );
  } finally {
    clearTimeout(timer);
  }
}

async function attempt(connection: Connection, request: PageRequest) {
  const {status, text} = await download(connection, request);
  if (text === null) {
    throw new Error(
      `it is over the limit of ${MAX_RESPONSE_BYTES / MEGABYTE} MB`,
    );
  }
  if (status >= 500) {
    throw new ProviderFault(`the provider's server failed (HTTP ${status})`);
  }
  if (status !== 200) {
    const blocked = status !== 404 && isWebPage(text);
    const cause = blocked ? BLOCK_PAGE : 'the provider refused the request';
    throw new Error(`${cause} (HTTP ${status})`);
  }
  const redact = (words: string) => withoutKey(words, connection);
  const secret = connection.key.length >= MIN_SECRET_LENGTH;
  return parseAnswer(secret ? redact(text) : text, redact);
}

/** Asks for one page. Only the provider's own faults are tried again. */
export function requestPage(
  connection: Connection,
  request: PageRequest,
): Promise<Answer> {
  return retry(
    () =>
      attempt(connection, request).catch((error: Error) => {
        throw error instanceof ProviderFault ? error : new AbortError(error);
      }),
    {retries: RETRIES, minTimeout: connection.retryMs},
  );
}
