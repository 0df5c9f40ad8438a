import {OperatorError} from '../errors';
import type {Provider} from './provider';

export type Env = Record<string, string | undefined>;

export type Connection = {
  provider: Provider;
  key: string;
  baseUrl: string;
  timeoutMs: number;
  /** The wait before the first retry. It doubles for the next. */
  retryMs: number;
};

function milliseconds(env: Env, name: string, fallback: number): number {
  const text = env[name]?.trim();
  if (!text) return fallback;
  if (/^[1-9]\d{0,6}$/.test(text)) return Number(text);
  throw new OperatorError(`${name} must be a number of milliseconds.`);
}

/** Null when the provider's key is not set. */
export function connect(provider: Provider, env: Env): Connection | null {
  const key = env[provider.keyVariable]?.trim();
  if (!key) return null;
  const baseUrl = env[provider.urlVariable]?.trim() || provider.defaultUrl;
  if (!/^https?:\/\/[^@?#]+$/.test(baseUrl) || !URL.canParse(baseUrl)) {
    throw new OperatorError(
      `${provider.urlVariable} must be an address like ${provider.defaultUrl}.`,
    );
  }
  return {
    provider,
    key,
    baseUrl: baseUrl.replace(/\/?$/, '/'),
    timeoutMs: milliseconds(env, 'PROVIDER_TIMEOUT_MS', 30_000),
    retryMs: milliseconds(env, 'PROVIDER_RETRY_MS', 1000),
  };
}

/** Takes the key out of text, in each spelling that a provider might echo. */
export function withoutKey(text: string, {key}: Connection): string {
  const inQuery = new URLSearchParams({key}).toString().slice('key='.length);
  return [...new Set([key, encodeURIComponent(key), inQuery])].reduce(
    (rest, spelling) => rest.replaceAll(spelling, 'REDACTED'),
    text,
  );
}
