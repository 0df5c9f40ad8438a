import retry, {AbortError} from 'p-retry';

import {
  type Answer,
  BLOCK_PAGE,
  isWebPage,
  parseAnswer,
  ProviderFault,
} from './answer';
import {type Connection, withoutKey} from './connection';
import {download} from './download';
import type {PageRequest} from './provider';

const RETRIES = 2;

/** A shorter key, such as Seoul's trial key `sample`, may be a word in the data. */
const MIN_SECRET_LENGTH = 10;

async function attempt(connection: Connection, request: PageRequest) {
  const {provider, baseUrl, key, timeoutMs} = connection;
  const url = new URL(baseUrl + provider.path(request, key));
  const {status, text} = await download(url, timeoutMs);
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
