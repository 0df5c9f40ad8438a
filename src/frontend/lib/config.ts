export type Config = {backendUrl: string; mapboxToken: string | null};

export function readConfig(): Config {
  return {
    backendUrl: (process.env.EXPO_PUBLIC_BACKEND_URL ?? '').replace(/\/+$/, ''),
    mapboxToken: process.env.EXPO_PUBLIC_MAPBOX_TOKEN || null,
  };
}
