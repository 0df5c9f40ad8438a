import type {Config} from './config';

declare global {
  /** Set by the server's /config.js, so that no build holds a token. */
  var mapboxToken: string | null | undefined;
}

export function readConfig(): Config {
  return {
    backendUrl: window.location.origin,
    mapboxToken: globalThis.mapboxToken ?? null,
  };
}
